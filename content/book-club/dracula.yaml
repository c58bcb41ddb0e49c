order: 3
bookTitle: Dracula
author: Bram Stoker
year: 1897
bookId: dracula
gutenbergId: 345
premium: true
sections:
  - title: "Chapters 1–4: Jonathan Harker’s journal"
    introduction: |-
      The first readers did not know what the name on the cover meant. Try to borrow their ignorance. A newly qualified solicitor is travelling east to complete the sale of a house, keeping a diary in shorthand and collecting recipes for his fiancée.

      Stoker, who managed a London theatre, never saw Transylvania; he got it out of travel books, over some seven years of note-taking. These four chapters are the best that he ever wrote, and they work because the diarist is a dull and accurate young man who goes on being accurate. If your edition prints the short note before Chapter 1, read that as well. It makes a promise about the documents that you may want to hold it to.
    questions:
      - The novel opens with a late train and a chicken done with paprika. How long does Stoker keep up the guidebook manner, and what is the first detail that it cannot absorb?
      - Harker is warned in languages that he has to look up in a dictionary. What does the delay between hearing a word and understanding it add?
      - The Count makes the bed, lays the table and lies on a sofa reading a railway guide. Why are these discoveries as disquieting as the mirror?
      - In the scene with the three women Harker records his own desire, and notes that Mina may one day read the page. What does the diary form permit here that an omniscient narrator in 1897 could not have managed?
      - A journal proves that its writer survived to make each entry. How does Stoker get suspense in spite of that, and what use does he make of the three post-dated letters?
  - title: "Chapters 5–8: Whitby"
    introduction: |-
      From the castle wall we are dropped, without a word of explanation, into two young women’s letters about shorthand and proposals of marriage. It is one of the boldest cuts in Victorian fiction. For the next four chapters the reader knows something that no character does, and has to watch them not know it.

      Stoker spent a holiday at Whitby in 1890, and the steps, the churchyard and the bench are all where he says. The cast multiplies quickly, and so do the media: there is a doctor who dictates to a phonograph, and a newspaper cutting with another document folded inside it.
    questions:
      - Mina and Lucy are characterised almost wholly by how they write. Take a paragraph from each and remove the names. What gives them away?
      - Old Mr Swales maintains that the tombstones are full of lies. What is such a speech doing in a novel made of documents?
      - Seward’s notes on his patient’s flies, spiders and sparrows seem to belong to a different book. At what point did you connect them with the rest, and what does the doctor’s curiosity say about the doctor?
      - The log of the Demeter reaches us translated by a clerk and written up by a journalist. Its entries get shorter as the crew does. Why does it survive so much handling, and how does it compare with the reporter’s own storm?
      - Mina sees the churchyard bench from across the harbour, between clouds, and then has to run through the town to reach it. Study the distances. What does she explain away afterwards, and with what?
  - title: "Chapters 9–12: A case for a specialist"
    introduction: |-
      The story becomes a medical one. A patient is losing blood and there is no sign of where it goes; her doctor, who is in love with her, sends to Amsterdam for his old teacher. Van Helsing’s English is like that of no Dutchman who ever lived, and you will have to make your peace with it.

      The title character all but disappears from the page in these chapters. Stoker builds them on a single pattern, of rescue and relapse, repeated until it is nearly unbearable. Keep a list of who in the house has been told what.
    questions:
      - There are four transfusions. What does Stoker vary to keep them from being the same scene, and what do the men believe that they are giving?
      - Van Helsing plainly has a theory and will not state it. Sort his reasons into those that belong to the character and those that belong to the novelist. What does his silence cost?
      - Mrs Westenra is kept ignorant to spare her heart, and so airs the bedroom. How many of the disasters here are caused by somebody protecting somebody else?
      - At the height of the crisis we are given a long comic interview with a zookeeper. Does it slacken the tension or tighten it? Where else could the information have gone?
      - Lucy writes her memorandum in circumstances in which nobody would write anything. Did you object while you were reading? What does that suggest about the limits of plausibility in a told story?
  - title: "Chapters 13–16: Hampstead"
    introduction: |-
      Van Helsing has said that it is only the beginning. His task now is to bring a man of science to believe something ridiculous, and he goes about it as a good novelist would, by refusing to assert anything until his pupil has been made to see it.

      Meanwhile the two halves of the book, which have been running in ignorance of each other, are brought into contact by the simple means of one character reading what another has written. Notice how much relief that produces, and in whom.
    questions:
      - Van Helsing has a fit of laughter after the funeral and excuses it with a speech about King Laugh. Is it a lapse of taste on Stoker’s part, or is he forestalling the reader’s own?
      - The “bloofer lady” arrives through a facetious newspaper item about children’s games. What does the light tone achieve that a witness’s horror would not?
      - Harker is cured by being told that the worst thing he remembers is true. What has the novel been saying about the difference between fear and doubt?
      - The tomb is visited several times, with a different result on each occasion. Follow Seward’s rational explanations. At which point does scepticism become the less reasonable position?
      - Seward calls the figure in the churchyard a thing, and compares Arthur, with the hammer, to Thor. Count the uses of “voluptuous” and “purity”. Does the scene know what it looks like?
  - title: "Chapters 17–21: The typescript"
    introduction: |-
      The survivors gather under one roof, which happens to be that of a lunatic asylum, and do something that few characters in horror think of: they pool their information. Mina sorts every diary, letter and cutting into one typed sequence. The book that they then sit down to read is the one in your hands.

      Having been given the whole case by a woman, the men resolve to keep her out of it for her own good. Stoker has been accused of sharing their opinion and credited with exposing it. These chapters are the evidence for both sides.
    questions:
      - Once the characters have read one another, the reader’s long advantage over them ought to be gone. How does Stoker open up a new one?
      - Van Helsing’s lecture lists what the enemy can and cannot do. Does a monster with rules frighten you less? What does the plot get in exchange?
      - Renfield pleads for release in the accents of a cultivated gentleman and will not give his reason. Why is sanity the most alarming of his symptoms?
      - Mina describes mist, a red light and a heavy sleep, and calls it a dream. Her husband notes that she is pale. They have both read Lucy’s case. Can their blindness be defended as psychology?
      - In Chapter 21 Seward compares what he sees to “a child forcing a kitten’s nose into a saucer of milk”. Why does the nursery image succeed? What does Mina’s own telling add to his?
  - title: "Chapters 22–27: The pursuit"
    introduction: |-
      The Gothic novel turns into a thriller, and the weapons are those of a modern office: locksmiths, house agents, telegrams, shipping reports from Lloyd’s and a good deal of bribery. The journey of the first chapter is made again, by people who know the timetable.

      There is much waiting in these pages, and much weeping and clasping of hands. The interest lies with the one member of the party who is now both the chief investigator and a possible leak. Read on past the last chapter to the brief note that ends the book.
    questions:
      - The wafer meant to protect Mina burns her. How does a visible mark, which everyone keeps glancing at, serve the novel as a clock?
      - Cornered in Piccadilly, the Count is slashed and spills banknotes and gold. He has had very few lines since Chapter 4. Has absence enlarged him, and does this scene reduce him?
      - Under hypnosis Mina can report only darkness and the sound of water. What does Stoker make of so narrow a channel? Compare her memorandum on the rivers with Van Helsing’s theory of the “child-brain” as pieces of reasoning.
      - The end is watched from a distance, through field glasses, and takes a few sentences, where Lucy’s took pages. Is that a failure of nerve? Why allow the Count a look of peace?
      - The closing note admits that there is “hardly one authentic document” in the whole record. Why would a novelist spend so long on his proofs and then withdraw them?
