order: 2
bookTitle: Wuthering Heights
author: Emily Brontë
year: 1847
bookId: wuthering-heights
gutenbergId: 768
premium: true
sections:
  - title: "Chapters 1–3: The tenant calls"
    introduction: |-
      The novel has a reputation for passion and begins as a comedy of bad manners. A gentleman from the south, who believes himself a misanthrope, pays a call on a real one. He is set on by the dogs, and comes back next day for more.

      You will not be able to work out how the people in this house are related. That is intended, so resist the family tree at the front of your edition, which gives away the whole plot. Joseph’s dialect yields if read aloud. We number the chapters from 1 to 34; editions that keep the two original volumes start again after Chapter 14.
    questions:
      - Lockwood takes a heap of dead rabbits for cats and guesses twice, wrongly, at the young woman’s husband. What does Brontë get from a first narrator who is bad at reading?
      - He tells a short story against himself, about a girl at the seaside. Why is it placed so early, and what does it lead you to expect of him as a witness to other people’s feelings?
      - The house is given to us as an inventory of pewter, oatcakes, guns and dogs, with a date and a name over the door. Which items are doing more than furnishing?
      - Catherine first appears as three names scratched in paint and a diary in the margins of a book. What do you know of her before anyone has spoken about her?
      - The absurd dream of the sermon comes directly before the dream of the window. How does the first lower your guard? Why give the cruellest act so far to the most civilised person present?
  - title: "Chapters 4–9: Mrs Dean brings her sewing"
    introduction: |-
      Lockwood, chilled and bored, asks his housekeeper to sit with him, and she goes back thirty years. Nelly Dean grew up with the Earnshaw children and has been in the room, or just outside it, for nearly everything. She is sensible, fluent and by her own account did not much like the heroine.

      These six chapters contain most of what people remember of the book. It is worth noticing how young everybody is, and how little of the famous wandering on the moors is shown. Brontë keeps us in the kitchen, with someone who has the ironing to do.
    questions:
      - Mr Earnshaw promises a fiddle and a whip and brings home a child, whom Nelly at first calls “it”. These chapters offer no origin for him, only guesses. What does each guess reveal about the person who makes it?
      - Thrushcross Grange is first seen from outside, through a window, in Heathcliff’s words. Why does Brontë hand him the narration for that one scene?
      - Nelly admits to putting the boy on the landing and to pinching him. Do her confessions make you trust her more than you should?
      - In Chapter 9 she sees Heathcliff leave and does not at once say so. Map who can see and hear whom in that kitchen. How much of what follows depends on the position of a settle?
      - Catherine explains herself through foliage, rocks and a dream of being thrown out of heaven, to a listener who thinks it nonsense. How would the speech read without the heckling?
  - title: "Chapters 10–17: A visitor at the Grange"
    introduction: |-
      Three years are skipped. Catherine is married and tolerably calm, in a house where everyone takes care not to cross her. Then on a September evening Nelly, coming in with a basket of apples, hears a voice in the porch.

      This is the longest of our sections and the most violent. Since Nelly cannot be in two houses at once, the author has to find other ways of seeing into the Heights, and she recruits a witness whom the reader has been encouraged to despise. Keep an eye on doors and windows, and on who holds the keys.
    questions:
      - Catherine tells Isabella plainly that Heathcliff is no rough diamond, and he later mocks his wife for having pictured him as a hero of romance. To whom else are these warnings addressed, and why have they had so little effect?
      - Nelly decides that Catherine’s illness is a performance and keeps it from Edgar. Retell Chapters 11 and 12 as a case against her. Where does her own account supply the evidence?
      - In her delirium Catherine sorts the feathers from a pillow by species, and does not know her face in the mirror. Why is the exactness about lapwings more alarming than raving would be?
      - Isabella’s letter shows us the Heights through a newcomer’s eyes for the second time. How does her voice differ from Lockwood’s, and how has it changed by Chapter 17?
      - The meeting in Chapter 15 is made of accusations, bruises and pulled hair. Look for one conventionally tender sentence. What persuades you that this is love, if you are persuaded?
      - Chapter 16 reports a birth and a death in its first sentence, with half the book still to come. What did you think that the novel was about until then?
  - title: "Chapters 18–24: Beyond the park wall"
    introduction: |-
      Most films stop before this point, and many readers wish that they could. Twelve years pass in a sentence, and we are asked to begin again with children who have their elders’ names in different combinations.

      The second half is where Brontë shows that she is an architect. Situations from the first return with the parts reassigned, and this time one of the characters is arranging the repetitions on purpose. The tone is lower and more domestic. The cruelty, being planned, is a good deal worse.
    questions:
      - Nelly introduces young Cathy by listing what she has from each parent. Does the girl ever escape that description? Find the first thing that she does which neither of them would have done.
      - Heathcliff has set out to see whether one tree will grow “as crooked as another, with the same wind to twist it”. In Chapter 21 he compares Hareton with his own son, as gold and tin. What does it cost him to be so good a judge?
      - Linton is ill, frightened and ill used, and almost no reader can bear him. How is sympathy cut off, and what does your impatience have in common with his father’s?
      - The cousins quarrel over their ideas of a perfect summer day. Compare the verbs in the two descriptions. Why put the loveliest writing about the moor into this relationship?
      - Hareton spells out the name above the door and is laughed at. Trace books and letters through these chapters as gifts, bribes and weapons. Who is allowed to read, and who burns what?
  - title: "Chapters 25–30: Last winter"
    introduction: |-
      The story has nearly caught up with its telling. Nelly remarks that these things happened hardly more than a year ago, and the household that baffled Lockwood in the opening chapters is about to be assembled before our eyes.

      Brontë knew the law of inheritance and of married women’s property, and lawyers who have checked her work have found it sound. The machinery of the old Gothic novel is all here, but it has been moved to a Yorkshire farmhouse four miles from home, and it runs on wills and on the question of which of two invalids will last the longer.
    questions:
      - In the meetings on the heath, Linton’s terror is shown well before its cause. What do we imagine is happening to him at home, and would a scene of it be stronger?
      - Nelly spends the crisis locked in a room and misses the wedding. Why might Brontë shut her narrator away from the event towards which the plot has been driving?
      - The lawyer is sent for and is late. How does so dry a detail compare, for horror, with the blows in Chapter 27?
      - Heathcliff tells Nelly what he has had the sexton do, and then what happened on the night of the funeral eighteen years before. We have already had that night from Isabella. What changes when the two accounts are laid together, and why was his held back so long?
      - Chapter 30 comes from Zillah, through Nelly, through Lockwood. Go back to the rude young woman of Chapter 2. Which of her words and gestures now mean something else?
  - title: "Chapters 31–34: 1802"
    introduction: |-
      Lockwood pays one more call, gives up his tenancy and leaves for London, apparently ending the book for lack of interest. He returns months later by accident. The new date at the head of Chapter 32 answers the one with which the novel began, and his approach to the house repeats his first almost step for step, so it is worth having the opening pages to hand.

      A revenge plot ordinarily ends in triumph, defeat or repentance. See whether you can fit this one under any of those heads.
    questions:
      - On his return Lockwood finds that the gate yields to his hand, and smells flowers. How much of the news has Brontë told through objects before Nelly says a word?
      - The courtship is conducted by way of a wrapped book, a reading lesson and some uprooted currant bushes. Is it a cure for the first love story or a diminished copy? What does Hareton give up?
      - “I have lost the faculty of enjoying their destruction.” Heathcliff himself calls it a poor conclusion. How has Brontë prepared for a climax that consists of a man ceasing to bother?
      - In his last days he gazes at something about two yards off, and Nelly can only follow his eyes. Compare the open lattice and the grazed hand with Chapter 3. What has the book committed itself to?
      - A shepherd boy’s sheep will not pass a spot on the road, and Lockwood cannot imagine “unquiet slumbers” for the dead. Given his record as an interpreter, why is he allowed the last and most beautiful sentence?
