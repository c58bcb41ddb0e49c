order: 1
bookTitle: Frankenstein
author: Mary Shelley
year: 1818
bookId: frankenstein
gutenbergId: 84
premium: true
sections:
  - title: "Letters 1–4: The ice"
    introduction: |-
      We are reading the text that Mary Shelley revised in 1831, thirteen years after the first edition. It has four letters and twenty-four chapters numbered straight through; if your copy starts counting afresh in a second volume, you have the 1818 text and the divisions will not match.

      Put aside whatever you have seen on a screen. The book opens in St Petersburg, with a man writing to his sister about hiring a ship. Readers in a hurry treat these pages as wrapping. Shelley is using them to build a listener, with particular wants and blind spots, before she allows anyone to tell him a story.
    questions:
      - The first sentence assures Mrs Saville that “no disaster” has occurred, and mentions her “evil forebodings”. We never get her replies. How much of her can you reconstruct from the objections that Walton keeps answering?
      - Walton imagines the pole as a region of beauty and perpetual light, and admits that he once failed as a poet. Find a sentence in which his style gives you reason to doubt his judgment as a captain.
      - The second letter stops for an anecdote about the ship’s master, who gave up the woman he loved and his prize money to a rival. It advances nothing. What standard does it set, and what do you make of Walton’s reservations about the man?
      - The first figure on the ice is seen through telescopes, at half a mile, and is gone in a paragraph. What would be lost if it passed close enough to describe?
      - Walton complains that he has no friend, and then one is delivered to the side of the ship. How does his longing affect your trust in his portrait of the stranger?
  - title: "Chapters 1–5: Geneva and Ingolstadt"
    introduction: |-
      The stranger begins with his parents, and insists on a childhood of perfect happiness. This is the part of the book that Shelley altered most in 1831. Elizabeth, formerly a cousin, became an orphan found in Italy, and Victor acquired a habit of blaming destiny for things that he had once simply done.

      Watch the speed. Years of study go by in a page, and the discovery that ought to be the centre of a scientific romance is withheld altogether. Then, at the start of Chapter 5, the narrative slows to a single candle at one in the morning. According to Shelley’s own introduction, that was where she began writing.
    questions:
      - Victor’s mother introduces Elizabeth as “a pretty present”, and he takes her at her word. Follow the language of ownership to the end of Chapter 1. Does the man who is telling it hear what we hear?
      - He attributes his course to a chance volume of Agrippa, a careless remark of his father’s, a lecture and several angels. Mark the places where he is the subject of an active verb. Where do they cluster?
      - Shelley gives Victor a moral reason for not explaining his method. What does she supply in its place, and which physical details persuade you that work was done?
      - The description of the creature includes lustrous hair and white teeth. Why do the successful features disturb more than the failures?
      - List what the creature actually does in Chapter 5, leaving out every interpretation that Victor puts on it. What other scene could be written from the same list?
  - title: "Chapters 6–10: Letters from home"
    introduction: |-
      Victor has dealt with his problem by falling ill, and the plot now has to reach him through the post. Elizabeth’s letter looks like mere family gossip and contains one of the most awkward pieces of exposition in a great novel, in which she reminds him at length of a person whom he knows perfectly well. Forgive it, and remember the name.

      These chapters are a study of a man keeping silent. They are also where the landscape enters the book. Shelley had been to Chamonix and on to the glacier in July 1816, and she holds that scenery back until she has a conversation large enough to put in it.
    questions:
      - Victor sees a figure by lightning and is instantly sure of its guilt, taking the thought for its own proof. The court then condemns Justine on a good deal more evidence. What does Shelley gain by placing the two verdicts side by side?
      - He gives reasons for not speaking at the trial. Are they the reasons of a man at the time, or of a man explaining himself years later to an admirer?
      - “The tortures of the accused did not equal mine.” How does a writer signal, from inside a first-person narrative, that such a sentence is not to be accepted? Does Shelley do enough?
      - The mountains are repeatedly said to console him. Pick one paragraph of scenery and ask what it delays or lets him avoid.
      - On the glacier one speaker deals in insults and exclamations, and the other in balanced clauses and “thou”. What did you expect the creature to sound like, and what does the surprise do to the preceding chapters?
  - title: "Chapters 11–16: The hovel"
    introduction: |-
      We are now three narrators deep: the creature speaks to Victor, who repeats it to Walton, who writes it down for his sister. At the centre of all that ice Shelley puts a cottage, a guitar and a vegetable garden, seen through a chink in a boarded window.

      Her technical problem is severe. An eloquent speaker has to recall a time when he had no words and could not tell one sense from another, and then account for every step by which he came to talk like this. Some of her solutions are beautiful and one involves finding a portmanteau of improving books in a wood.
    questions:
      - In Chapter 11 the moon is described before it is named. Where else does Shelley hold back a noun, and where does she give up the attempt? How long could the method have been sustained?
      - The creature learns about affection as a reader does, by attending to people who do not know that he exists. What does he get wrong about the cottagers, and how are we able to tell?
      - Safie’s history occupies the innermost position in the novel and is often called a digression. Make the case for cutting it, then see what else would have to go.
      - He reads Paradise Lost as true history. How does that book shape the way that he tells his own life, and what might he have become on a different three volumes?
      - The interview with the blind man is prepared for months and is over in a few pages. At which line did you let yourself hope? By the end of Chapter 16, has the same voice talked you into excusing anything?
  - title: "Chapters 17–21: The bargain"
    introduction: |-
      The argument over the creature’s demand is conducted like a lawsuit. Victor then does what he always does, and puts things off. He goes down the Rhine, visits Oxford and admires the Lakes, with a set of chemical instruments in his luggage.

      It is the stretch in which first-time readers flag, and the tourism is partly Shelley using up her travel journals. But she is also moving her man by stages from the most cultivated scenery in Europe to a rock with three huts on it, and taking away his company as she goes.
    questions:
      - Victor changes his mind several times in Chapter 17. Which turns are caused by what he hears and which by what he sees? What advantage does a reader have over him?
      - Clerval responds to every view with delight, and Victor breaks off the journey to speak of him in the past tense. What kind of suspense is left when a narrator gives so much away?
      - Set the Orkney workroom beside the one at Ingolstadt. The task is the same. What has changed in the vocabulary?
      - In Chapter 20 Victor reasons for a page about what a female might think and want, and then acts on a glimpse of a face at the window. Which is the real cause, and what does he seem to fear most about her?
      - The creature’s parting threat is a single short sentence. After so much eloquence, why does brevity frighten? What does naming an occasion do to the pages that must pass before it?
  - title: "Chapters 22–24: North"
    introduction: |-
      The last chapters move faster than anything before them, and cover more ground. Shelley has to close three narratives in the reverse of the order in which she opened them, and the final chapter, much the longest of these, hands the pen back to Walton partway through.

      He has a decision of his own to make, and has just been told a long cautionary tale that bears directly on it. Notice whether the teller draws the lesson that he promised to draw at the outset, and who is given the last speech.
    questions:
      - Most readers understand the wedding-night threat long before Victor does. Is his blindness a fault in the plotting, or the most exact piece of characterisation in the book?
      - Elizabeth dies out of Victor’s sight, like each victim before her, and is then displayed. Compare the scene with Victor’s dream in Chapter 5 and with the earlier faces at windows. What does the repetition do that a new image could not?
      - During the pursuit the creature leaves food and messages, and Victor thanks guardian spirits for his meals. What has the relationship become, and which of them knows it?
      - We learn that Victor “corrected and augmented” Walton’s notes, particularly the conversations with his enemy. How far back does that disclosure reach?
      - Victor’s speech to the crew contradicts his warning to Walton, and his last words take back his last advice. Would a consistent deathbed have been more moving?
      - The creature describes his funeral pyre in the future tense and is “lost in darkness and distance”. Walton does not sign off. Why stop there?
