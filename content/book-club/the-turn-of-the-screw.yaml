order: 4
bookTitle: The Turn of the Screw
author: Henry James
year: 1898
bookId: the-turn-of-the-screw
gutenbergId: 209
premium: true
sections:
  - title: "Prologue and Chapters 1–2: The engagement"
    introduction: |-
      James had the germ of the story from the Archbishop of Canterbury, over a fire, in January 1895. He dictated it to a typist nearly three years later, and it ran as a serial in an American weekly. He revised it in 1908, so your wording may differ slightly from ours, but the twenty-four chapters are the same.

      It is short and should be read slowly. The sentences qualify themselves as they go, and the qualifications are where things happen. Begin with the untitled prologue, which takes great trouble to tell you where the manuscript has been and what to think of the woman who wrote it.
    questions:
      - Douglas makes his audience wait for days while a key is posted to London. What does he promise them, and how does James avoid being ruined by so much advertisement?
      - The governess comes with a character reference from a man who was evidently in love with her. What is it worth? What are we told in the prologue that she does not tell us herself?
      - The employer’s one condition is that she never trouble him. Consider it first as a piece of plot engineering and then as a seduction.
      - On her first night she thinks that she hears a child’s cry and a footstep, and she notices that Mrs Grose is trying not to seem too glad. Separate what she felt then from what she has added in writing. Can it be done?
      - The headmaster’s letter is never quoted. Follow the conversation in which its silence is turned into an accusation. Who supplies each word?
  - title: "Chapters 3–5: The tower and the window"
    introduction: |-
      The boy comes home, the weather is perfect, and for some weeks a poor parson’s daughter has the run of a country house. James disliked the apparatus of the ghost story, and does without darkness almost entirely. What happens here happens on a June evening and a wet Sunday afternoon.

      Attend to what the governess is thinking about immediately before each interruption. Chapter 5 is nearly all dialogue, and has been argued over more than any other passage in the book; it repays being read aloud by two people.
    questions:
      - She is wishing that she might meet a certain person on the path when she sees someone on the tower. How does James manage the instant in which the daydream is answered by the wrong man?
      - The rooks stop cawing. The figure does nothing except look, and move from one corner to another with his hand on the ledge. Where does the menace come from?
      - She wonders whether Bly has a mystery of Udolpho or a relative kept in confinement. What has she been reading, and what part does that reading offer a governess?
      - After the second encounter she goes outside and puts her own face to the glass, and terrifies Mrs Grose. Why does she do it? Why does James?
      - Her description runs to red hair, arched eyebrows and borrowed clothes, and Mrs Grose supplies a name. If you wished to doubt the governess, how would you get round this? Notice which fact is saved for the last line.
  - title: "Chapters 6–8: The lake"
    introduction: |-
      She now has an ally and a mission, and she admits to finding a kind of joy in it. The two women go over the past in a series of low-voiced conferences, the housekeeper yielding a little at a time and seldom finishing a sentence.

      James said later that he had left the wickedness blank, trusting each reader to fill it from private stock. These chapters show the method at full stretch. Keep a pencil by you, and whenever something is said to be known, look back for the moment at which it was learned.
    questions:
      - “Too free” is as near as Mrs Grose comes to a charge against Quint. What did you take it to mean? Find what in the text obliges you to think so.
      - The governess declares that he was looking for Miles. Where does the certainty come from, and how soon does it begin to be used as evidence for other things?
      - At the lake she is sure that someone is there before she raises her eyes from her sewing, and the chapter ends as she raises them. We get the sight only afterwards, as told to Mrs Grose. What does the gap allow?
      - Flora turns her back to the water and goes on making a boat. How does an absence of reaction become the proof of guilt? Is there anything that the child could have done to clear herself?
      - The women constantly complete each other’s sentences. Choose one exchange and write out what Mrs Grose might have been going to say.
  - title: "Chapters 9–13: Night watches"
    introduction: |-
      The children have never been more delightful. They learn passages by heart as surprises, play the piano, and come at her dressed up as tigers and Romans. Their governess, who has more or less given up sleeping, sits over a novel by Fielding with an ear on the passage.

      In the middle of the tale James moves the source of fear. The apparitions grow if anything less alarming, and the thing that she can hardly bear to look at is a well-behaved child. Summer turns to autumn, and for a long stretch nothing is seen at all.
    questions:
      - On the stair she feels no terror, and says that the silence was the only unnatural thing about the meeting. Why is the scene stronger for her calm?
      - Flora, found out of bed, answers a question with a reproach, and gives a perfectly good reason for having arranged the curtains. Read her lines once as an innocent’s and once as a liar’s. Has James left a single word that tips the balance?
      - One child looks out of a window at the other, who is looking up at something above the governess, which she cannot see. Draw the lines of sight. What occupies the place where they end?
      - Miles says that he went out so that she would think him bad for a change, and kisses her. How old does he sound, and whose report of his manner are we relying on?
      - In Chapter 12 she explains that the children’s goodness is itself a fraud. What happens to a story when its narrator adopts a theory that nothing could disprove? Does it make her wrong?
  - title: "Chapters 14–17: Sunday"
    introduction: |-
      On the way to church a boy of ten asks when he is going back to school. It is the most reasonable question in the book, and the governess has no answer to it. Until now everything has depended on nobody’s saying anything, and she has had the initiative; from here she is answering moves made by someone else.

      There is an encounter in Chapter 15 and a report of it in Chapter 16. Read the two with a finger in each place.
    questions:
      - Miles calls her “my dear” and says that he wants his own sort. Take his side of the churchyard conversation by itself. What would any sensible adult conclude that he needs?
      - She sinks down at the foot of the stairs, and recalls whom she once saw sitting there; in the schoolroom she feels that she is the intruder. What is James doing with these exchanges of position?
      - In the schoolroom only the governess speaks. She then tells Mrs Grose what the other said, and when asked if there was really speech replies, “It came to that.” Is this a lie? Why has she left both versions in her manuscript?
      - The uncle could be sent for at any time. List the reasons that she gives for not writing. Which does she come nearest to concealing from herself?
      - The bedside scene ends with a blast of cold air in a closed room, a shriek and a candle out, and then with Miles’s explanation. What does his last line account for, and what does it leave over?
  - title: "Chapters 18–21: The name"
    introduction: |-
      A letter has been written and is still in her pocket. Miles offers to play for her, and for half an hour or so she forgets to keep watch.

      So far no apparition has occurred in the presence of a second adult, and neither of the dead has been named in front of the children. James has been saving both possibilities for the length of the book, and he now spends them in a single scene, out of doors, on a grey afternoon. Decide beforehand what you would accept as proof.
    questions:
      - The governess deduces that a child of eight has taken the boat across alone, and she turns out to be right. How does being right about the boat affect her credit on other matters?
      - Her first feeling on seeing the figure across the water is a thrill of joy at having proof. What does that word tell you, and did she mean it to?
      - Mrs Grose looks and sees nothing. Why does this fail to end the argument? Look back for the ways in which James has provided for it.
      - Flora is suddenly described as old, hard and almost ugly. Set the description beside what she actually says. Which is the more frightening reading of her outburst?
      - Next morning Mrs Grose says that she believes, on the strength of language that she has heard from the child and will not repeat. James has just taken a support away from his narrator. Why does he hand her another, and is it sound?
  - title: "Chapters 22–24: Alone with Miles"
    introduction: |-
      The carriage has gone, the servants are staring, and the governess has dinner served in the grand dining room, the one with the window. What remains is a single conversation, over a joint of mutton and after it. She means to get a confession and believes that it will save him.

      Read the last chapter twice, the second time attending only to the pronouns. Then turn back to the prologue and see what Douglas says that she did with the rest of her life.
    questions:
      - While the maid is in the room she compares herself and the boy to a shy couple on their wedding journey. What is the simile doing there, and who is its author, the woman at the table or the woman writing?
      - Miles’s offence turns out to be that he “said things” to those he liked. Why is this more troubling than any particular would be?
      - For a moment she asks herself what she is, if he is innocent. Follow the next few sentences. What becomes of the question?
      - When Miles cries “Peter Quint” and “you devil”, whom is he calling a devil? What has he seen, and who first put a presence at the window into his mind?
      - The last sentence contains the word “dispossessed”, which claims a victory, and ends on a fact. Try stopping the story one sentence earlier, or adding another.
      - We never return to the party round the fire. What would those listeners have asked, and what does James gain by leaving you in their place?
