- date: "2027-11-01"
  scene: mountain
  text: "Families picnic on the graves in the hill cemetery. A stranger has spread her cloth on your husband’s and brought what he really liked."
- date: "2027-11-02"
  scene: house
  text: "Supper is left out for the dead on All Souls’. A thrifty daughter-in-law has been reducing the portions."
- date: "2027-11-03"
  scene: fog
  text: "A conductor walks ahead of his bus with a flare, and after a mile realises that the engine following him is a different one."
- date: "2027-11-04"
  scene: sea
  text: "The telegram boy has one envelope for a street of trawlermen’s wives, and rain has taken off the number."
- date: "2027-11-05"
  scene: moor
  text: "The guy on the village bonfire is unusually well made, and the committee has moved the lighting forward by an hour."
- date: "2027-11-06"
  scene: forest
  text: "A truffle hunter is going blind and must show someone his places. He suspects both sons of the poisoned dog."
- date: "2027-11-07"
  scene: river
  text: "To save the city, an engineer must open the sluice on one of two villages. She was unhappy in one of them."
- date: "2027-11-08"
  scene: house
  text: "A solicitor, guest of a foreign client, is asked to write three letters home and date them next month."
- date: "2027-11-09"
  scene: mountain
  text: "“The road’s closed behind you,” says the woman at the petrol station, and then, picking up the telephone, “It’s closed now.”"
- date: "2027-11-10"
  scene: fog
  text: "Leaving the hospital at dawn with a bag of his things, you are asked by the taxi driver whether the gentleman is getting in too."
- date: "2027-11-11"
  scene: moor
  text: "The mason cutting the war memorial has been given one name too many, and its owner has come to watch."
- date: "2027-11-12"
  scene: sea
  text: "Wreckers have hung out their false light, and one of them has just learned which ship her son signed on."
- date: "2027-11-13"
  scene: house
  text: "A respectable doctor finds that his other self has been making friends, and that they prefer him."
- date: "2027-11-14"
  scene: forest
  text: "The pig killer makes his round of the forest farms in November. At one he is paid, given a drink, and shown upstairs."
- date: "2027-11-15"
  scene: river
  text: "Reconstruct an evening from the items that a river policeman lays out to dry, one of which is his own."
- date: "2027-11-16"
  scene: mountain
  text: "The winter caretaker of a cable-car station receives, on the first empty cabin of the morning, a warm hat."
- date: "2027-11-17"
  scene: house
  text: "Damp keeps bringing a stain through the bedroom paint. The tenant has grown used to its company, and the landlord is sending a man."
- date: "2027-11-18"
  scene: fog
  text: "A professional mourner, hired for a funeral with no other guests, is handed a script containing things that only her own daughter knew."
- date: "2027-11-19"
  scene: moor
  text: "The hounds have checked at a cottage gate, and the woman who comes out is short of breath and bleeding from the ankle."
- date: "2027-11-20"
  scene: sea
  text: "Salvors board a drifting yacht and can claim it only if nobody is alive. The youngest thinks that he heard something forward."
- date: "2027-11-21"
  scene: house
  text: "Everyone must stir the pudding and wish. The cook, who can always tell what they wished, gives notice."
- date: "2027-11-22"
  scene: forest
  text: "A hermit’s obituary is wanted by five o’clock, and each person the reporter rings says, “Are you sure? Who checked?”"
- date: "2027-11-23"
  scene: river
  text: "The washerwoman at the ford is scrubbing a shirt like yours. You have a brother of the same size, and time to get home."
- date: "2027-11-24"
  scene: mountain
  text: "Snow will shut the pass tonight until April. The doctor can be on either side of it, and has a patient on one and a child on the other."
- date: "2027-11-25"
  scene: house
  text: "At a family dinner where each must say what they are thankful for, the au pair thanks them for letting her telephone home, once, in May."
- date: "2027-11-26"
  scene: fog
  text: "A wildfowler on the saltings fires at a sound, and his dog, who has never refused before, declines to fetch."
- date: "2027-11-27"
  scene: sea
  text: "The architect of a lighthouse has wished publicly to be in it during the worst storm ever known. Give the evening to the keeper who heard him."
- date: "2027-11-28"
  scene: forest
  text: "Ordered to bring back the girl’s heart, the huntsman substituted a boar’s. Ten years on, the queen tells him that she knew, and has another errand."
- date: "2027-11-29"
  scene: river
  text: "A pawnbroker by the docks is asked to lend on a shadow, and recognises it."
- date: "2027-11-30"
  scene: moor
  text: "Garlic has been rubbed on every door in the village except the schoolteacher’s. She had thought that they were getting to like her."
