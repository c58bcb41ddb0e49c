- date: "2027-05-01"
  scene: forest
  text: "No former May Queen will tell this year’s what happens after the procession, but each has privately advised her to eat a good breakfast."
- date: "2027-05-02"
  scene: house
  text: "A lodger brings hawthorn blossom indoors, not knowing better. The family look at it, then at him, and begin discussing who it should be."
- date: "2027-05-03"
  scene: sea
  text: "The pilot who boards to bring a freighter into harbour finds that the crew would much prefer him to run it aground."
- date: "2027-05-04"
  scene: moor
  text: "Walkers asserting an ancient right of way discover that it passes through a farmhouse bedroom, and that they are expected."
- date: "2027-05-05"
  scene: river
  text: "An angler’s wife has been buying the trout he claims to catch. The fishmonger wonders whether she would like to know where he goes."
- date: "2027-05-06"
  scene: fog
  text: "At a recount in a marsh constituency, the returning officer recognises the handwriting of several people whose funerals she attended."
- date: "2027-05-07"
  scene: mountain
  text: "The cattle will not go up to the summer pasture. The herdsman’s little daughter says she will go ahead and ask."
- date: "2027-05-08"
  scene: house
  text: "Peace has been declared for a month, and the farmer’s wife has still not told the man in her loft."
- date: "2027-05-09"
  scene: forest
  text: "Recording the dawn chorus, you isolate a starling that is imitating a woman saying your address."
- date: "2027-05-10"
  scene: sea
  text: "Lowered down the cliff for gulls’ eggs, a boy hears the two men on the rope begin to quarrel about his mother."
- date: "2027-05-11"
  scene: house
  text: "A seamstress is letting out a wedding dress for its third bride. The bridegroom is the same, and has asked her to leave plenty of seam."
- date: "2027-05-12"
  scene: moor
  text: "At the hiring fair, one farmer offers double wages and asks only whether you are a heavy sleeper."
- date: "2027-05-13"
  scene: river
  text: "Beating the parish bounds, the choir is made to wade round an island that neither this parish nor the next will have."
- date: "2027-05-14"
  scene: fog
  text: "Tell it as the sleepwalker’s wife, who has followed him every night for a week and tonight sees him check that she is there."
- date: "2027-05-15"
  scene: mountain
  text: "A caver, wedged in a squeeze, feels someone helpfully push her boots. She was last in the line."
- date: "2027-05-16"
  scene: house
  text: "The invigilator sees that every candidate in the hall is writing the same sentence, and there are two hours to go."
- date: "2027-05-17"
  scene: forest
  text: "Charcoal burners cannot leave the stack for five days and nights. On the second, a gentleman offers them a year’s pay to look elsewhere."
- date: "2027-05-18"
  scene: sea
  text: "Quarantined within sight of home, a ship’s surgeon must sign a clean bill of health with the hand he has been keeping in his pocket."
- date: "2027-05-19"
  scene: river
  text: "The executioner has come a long way by boat and, owing to a muddle over lodgings, is put up by the prisoner’s family."
- date: "2027-05-20"
  scene: house
  text: "“He’s no trouble,” the neighbours say, handing over the key and the feeding instructions. They have not said what he is."
- date: "2027-05-21"
  scene: moor
  text: "An army range opens its abandoned village one day a year. A former resident finds her mother’s step freshly scrubbed."
- date: "2027-05-22"
  scene: forest
  text: "A botanist’s reputation rests on having declared an orchid extinct. She is kneeling in front of one, and her student is catching up."
- date: "2027-05-23"
  scene: fog
  text: "The balloon has been in cloud for an hour and is still sinking. Everything has been thrown out except the passengers and one locked trunk."
- date: "2027-05-24"
  scene: sea
  text: "A message in a bottle, launched when you were nine, receives a reply that holds you to it."
- date: "2027-05-25"
  scene: house
  text: "The new cook finds, in the household recipe book, a dish annotated with three dates and three sets of initials."
- date: "2027-05-26"
  scene: river
  text: "For the one day that the mayflies live, a dead girl is allowed home. This year her parents have been invited somewhere else."
- date: "2027-05-27"
  scene: mountain
  text: "Patients at the sanatorium are moved down a floor as they worsen. You are told that it is only because of the painters."
- date: "2027-05-28"
  scene: forest
  text: "Two children lost in a wood come upon the trail of crumbs, and the elder quietly scuffs it out."
- date: "2027-05-29"
  scene: moor
  text: "A metal detectorist unearths a wedding ring engraved with the name of the farmer’s wife, who is said to be in Canada. The farmer is strolling over."
- date: "2027-05-30"
  scene: house
  text: "Minute the meeting at which a residents’ association resolves to do nothing about the crying in Flat 6."
- date: "2027-05-31"
  scene: sea
  text: "The tide covers the causeway at four. At ten to, your host is still looking for your car keys."
