- date: "2027-02-01"
  scene: river
  text: "Rags are tied at the holy well for the sick. A woman in excellent health recognises a strip of her own nightdress."
- date: "2027-02-02"
  scene: house
  text: "Counting the church’s candles at Candlemas, the verger works out that someone has been burning one every night in the crypt, for reading."
- date: "2027-02-03"
  scene: sea
  text: "The wreck has given the village flour, boots and a piano. Now it has given them a survivor, with an inventory."
- date: "2027-02-04"
  scene: forest
  text: "“Keep talking,” the forester tells his apprentice, “in an ordinary voice, and walk towards the van.”"
- date: "2027-02-05"
  scene: fog
  text: "A driving examiner directs the candidate, turn by turn, out of the town and off every approved route."
- date: "2027-02-06"
  scene: mountain
  text: "After thirty years of sending weather readings from the summit, the observer learns that the office receiving them closed long ago. Somebody has been acknowledging."
- date: "2027-02-07"
  scene: house
  text: "The will leaves everything to whichever child was with him at the end. All three say that they were, and that they were alone."
- date: "2027-02-08"
  scene: moor
  text: "A prison chaplain, driving home across the moor with the sirens going, recognises the hitchhiker and remembers exactly what he confessed."
- date: "2027-02-09"
  scene: river
  text: "At midnight the carnival unmasks. You have spent the evening on the bridge telling everything to someone dressed as your friend."
- date: "2027-02-10"
  scene: house
  text: "The priest is out of palm ash, and his housekeeper, without being asked, brings some from upstairs."
- date: "2027-02-11"
  scene: sea
  text: "Each family on this coast knits its own pattern, so that the drowned can be identified. A wife is seen knitting her neighbour’s."
- date: "2027-02-12"
  scene: forest
  text: "Snowdrops have come up in the wood in a neat oblong. The man who planted them is showing the local history society around."
- date: "2027-02-13"
  scene: fog
  text: "Two duellists, unable to see each other at twenty paces, agree to keep talking so as to have something to aim at."
- date: "2027-02-14"
  scene: house
  text: "An unsigned valentine has come every year of her marriage, and she has always thanked her husband. He died in November. Here is the post."
- date: "2027-02-15"
  scene: mountain
  text: "The chairlift halts for the night with you still on it, and the stranger alongside says that he arranged this."
- date: "2027-02-16"
  scene: river
  text: "The thaw has carried a neighbour’s house downstream and set it on your land, with the neighbour inside, still not speaking to you."
- date: "2027-02-17"
  scene: moor
  text: "A vet is called out at three in the morning to a farm that sold its last animal years ago, and is told to bring the calving ropes."
- date: "2027-02-18"
  scene: house
  text: "Her father’s dementia has reached the year of the fire, and he is starting to ask whether everyone has the story straight."
- date: "2027-02-19"
  scene: sea
  text: "Out of season, the only other guest at the seafront hotel has had his table moved a little nearer to yours each evening."
- date: "2027-02-20"
  scene: forest
  text: "The wolves have been reintroduced, collared and mapped. Their keeper must explain why all eleven signals have spent a week around one cottage."
- date: "2027-02-21"
  scene: fog
  text: "A fraudulent medium, walking home, is stopped by a client’s dead son, who has notes on her performance."
- date: "2027-02-22"
  scene: house
  text: "We took turns sleeping next to Grandmother to keep her warm, until she began asking for the youngest every night and getting up for breakfast."
- date: "2027-02-23"
  scene: river
  text: "The ferryman’s licence obliges him to carry anyone who rings the bell. He has cut the rope, and is listening to it ring."
- date: "2027-02-24"
  scene: mountain
  text: "Tunnellers working from both sides of the mountain are due to meet on Friday. On Tuesday the northern crew hears picks."
- date: "2027-02-25"
  scene: sea
  text: "A spring tide uncovers the old churchyard, and with it the proof that a respectable family buried a coffin full of ballast."
- date: "2027-02-26"
  scene: house
  text: "The matron of a boarding school counts twenty heads in a dormitory of nineteen beds and decides against turning on the light."
- date: "2027-02-27"
  scene: moor
  text: "Marooned at a roadside inn, a judge is dealt into a card game by the brother of a man he hanged."
- date: "2027-02-28"
  scene: fog
  text: "The loan falls due on the twenty-ninth of February. For three years the borrower has thought himself clever; tonight the lender comes to discuss the wording."
