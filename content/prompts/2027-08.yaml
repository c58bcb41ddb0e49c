- date: "2027-08-01"
  scene: moor
  text: "The first loaf of the harvest has been shared round the whole village when the miller takes a closer look at the rye."
- date: "2027-08-02"
  scene: sea
  text: "A beach photographer offers to sell you a snapshot of your family, and then, for much more, the one he took a second later."
- date: "2027-08-03"
  scene: house
  text: "The last of the line lives behind a rope in his own stately home, and has started passing notes to the visitors."
- date: "2027-08-04"
  scene: forest
  text: "A dying woman is bottling plums for the years that her husband will spend without her, and has dated the jars only as far as March."
- date: "2027-08-05"
  scene: river
  text: "A swimming teacher recognises, in a nervous adult beginner, the man who stood on the bank and said he couldn’t swim."
- date: "2027-08-06"
  scene: mountain
  text: "Two climbers went up and one came down. He has been asked to give the slide lecture, with the other’s camera."
- date: "2027-08-07"
  scene: fog
  text: "Steam fills the municipal baths, and a voice from the next bench continues a conversation that you broke off in another country."
- date: "2027-08-08"
  scene: sea
  text: "A schooner runs ashore with nobody alive aboard. Follow the junior clerk who has to get its cargo delivered by Friday."
- date: "2027-08-09"
  scene: house
  text: "Home early from holiday, a family finds the house cleaner than they left it and the dog reluctant to know them."
- date: "2027-08-10"
  scene: forest
  text: "The hunt for a missing girl moves through the plantation at arm’s length. One searcher is steering his part of the line."
- date: "2027-08-11"
  scene: mountain
  text: "Lying out to watch the meteors, a child makes a wish aloud, and her stepfather pretends to be asleep."
- date: "2027-08-12"
  scene: moor
  text: "On the first day of the grouse season, a beater is lent a coat of a different colour from all the others."
- date: "2027-08-13"
  scene: river
  text: "The town’s well has dropped so low that someone must be let down to see. They choose the man who has been asking questions."
- date: "2027-08-14"
  scene: house
  text: "Bedridden in a hot upstairs room, an old woman works out from the sounds below that her furniture is being sold."
- date: "2027-08-15"
  scene: sea
  text: "By custom the sea is owed one life each summer. It is mid-August, nobody has drowned, and the hotel has begun offering free boats."
- date: "2027-08-16"
  scene: forest
  text: "An elderly couple have always told guests that they met in these woods. Tonight she tells it with the van left in."
- date: "2027-08-17"
  scene: fog
  text: "The fair left before dawn. In the mist on the common stands one booth that nobody came back for, with a queue."
- date: "2027-08-18"
  scene: moor
  text: "A hoaxer who makes crop circles arrives with his plank to find tonight’s design, which he has shown to nobody, half done."
- date: "2027-08-19"
  scene: mountain
  text: "The volcano observatory says go and the mayor says stay. The town’s only prisoner, in its thickest cell, has no vote."
- date: "2027-08-20"
  scene: sea
  text: "“We don’t eat the crabs this year,” the landlord says, “but visitors find them very good.”"
- date: "2027-08-21"
  scene: house
  text: "A babysitter is given the number of the restaurant, the time for bed, and a sentence to say if the child asks to see her teeth."
- date: "2027-08-22"
  scene: river
  text: "Canoeists camp on a willow island that is visibly smaller each time one of them wakes."
- date: "2027-08-23"
  scene: forest
  text: "Write the reference that a gamekeeper gives an underkeeper of whom he is afraid."
- date: "2027-08-24"
  scene: moor
  text: "The combine has been circling inward since morning, and whatever was living in the barley is now in the last half acre."
- date: "2027-08-25"
  scene: house
  text: "Examination results arrive for a son who died in June. His mother accepts the university place."
- date: "2027-08-26"
  scene: sea
  text: "A whale has stranded, and the knocking from inside it has been put down, by a majority, to gas."
- date: "2027-08-27"
  scene: mountain
  text: "Your grandmother’s village welcomes you with a feast, and seats you beside the family to whom she left owing a life."
- date: "2027-08-28"
  scene: river
  text: "The toll keeper’s books show that for years slightly more people have crossed the bridge eastward than have ever reached the other side."
- date: "2027-08-29"
  scene: fog
  text: "A sleeper train stands for hours on a misty plain while the attendant goes along the corridor, asking each passenger whether they would mind being the one."
- date: "2027-08-30"
  scene: forest
  text: "On the last day of the holidays, the gang must decide what to do about the prisoner in the den."
- date: "2027-08-31"
  scene: sea
  text: "The deckchair attendant, stacking up for the season, approaches the gentleman whom he has been charging daily since Thursday."
