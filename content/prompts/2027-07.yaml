- date: "2027-07-01"
  scene: sea
  text: "The children have buried their father in the sand and, coming back with ice creams, cannot agree where. The tide has turned."
- date: "2027-07-02"
  scene: house
  text: "Every entry in the holiday cottage’s visitors’ book recommends the same walk, in the same words. Your wife is lacing her boots."
- date: "2027-07-03"
  scene: forest
  text: "A fire lookout sees smoke rising from the cabin of the man who ruined her, and notes the time."
- date: "2027-07-04"
  scene: river
  text: "Rowing three small girls upriver, a clergyman realises that the story he is improvising has turned into a confession."
- date: "2027-07-05"
  scene: moor
  text: "The archaeology students have been told to stop at the clay. One stays behind after supper with a trowel."
- date: "2027-07-06"
  scene: mountain
  text: "Thunder is closing on the ridge, and the only shelter is a hut whose warden once swore to kill you."
- date: "2027-07-07"
  scene: fog
  text: "The foghorn is switched off after sixty years, and a couple who have always talked in its intervals must finish a sentence."
- date: "2027-07-08"
  scene: sea
  text: "A poet’s friends, cremating him on the beach, fall out over who is to have the heart."
- date: "2027-07-09"
  scene: house
  text: "In the ninth day of a heatwave, every window in the street is open but one, and the postman has drawn his conclusions."
- date: "2027-07-10"
  scene: river
  text: "Drought lowers the reservoir until the drowned village shows. The water board’s engineer had certified that every house was empty."
- date: "2027-07-11"
  scene: forest
  text: "At a silent retreat in the pines, you have six more days in which to warn the woman on the next cushion."
- date: "2027-07-12"
  scene: moor
  text: "A horse dealer is offered a fine grey mare for nothing, provided that he takes her before dark and never lets her see water."
- date: "2027-07-13"
  scene: house
  text: "School has broken up, and one boarder has not been collected. The headmaster looks out her file and finds that she never has been."
- date: "2027-07-14"
  scene: mountain
  text: "Freed by the revolution after thirty years in the fortress, a prisoner tries to warn his liberators about the man in the next cell."
- date: "2027-07-15"
  scene: river
  text: "It has rained for forty days on one farm. The neighbours, whose crops are dying, come in a body to ask what he did."
- date: "2027-07-16"
  scene: sea
  text: "The Punch and Judy man has lost his voice, but the show in the booth is going ahead, and he needs the takings."
- date: "2027-07-17"
  scene: forest
  text: "A moth collector, lamp lit and sheet spread, becomes aware that he too has been attracted here by a light."
- date: "2027-07-18"
  scene: house
  text: "“You’ll have my old room,” says your friend’s mother, “and my old dresses, and we’ll see how you get on with him.”"
- date: "2027-07-19"
  scene: moor
  text: "At noon in the rye, a stranger asks a reaper to explain her work, and makes it clear that she must not run out of things to say."
- date: "2027-07-20"
  scene: fog
  text: "The last passenger off the overnight coach is handed a suitcase that is not his, by a driver who says that it is now."
- date: "2027-07-21"
  scene: river
  text: "Dared to touch the bottom of the flooded quarry, a boy stays down six minutes and comes up polite."
- date: "2027-07-22"
  scene: mountain
  text: "An interpreter at a border post can save the family in front of her by mistranslating one word. The officer may know the language."
- date: "2027-07-23"
  scene: sea
  text: "Compose the postcard that a woman sends from a resort when she knows that her companion will read it first."
- date: "2027-07-24"
  scene: house
  text: "The wasps’ nest in the loft is made of chewed paper, and the pest controller can read parts of it."
- date: "2027-07-25"
  scene: forest
  text: "Pilgrims carry a stone for each sin. On the wooded stage, a pleasant man with a handcart falls in beside you."
- date: "2027-07-26"
  scene: moor
  text: "Parched grass reveals the outline of a vanished wing of the hall, which the dowager, at tea on the terrace, maintains was never built."
- date: "2027-07-27"
  scene: river
  text: "We all said that she had gone in by herself, and at the reunion it emerges that each of us thought we were covering for someone different."
- date: "2027-07-28"
  scene: sea
  text: "A Channel swimmer, eleven hours out, notices that the people in her escort boat are not the ones she started with."
- date: "2027-07-29"
  scene: house
  text: "A taxidermist is brought a spaniel and a set of measurements that are much too large for it."
- date: "2027-07-30"
  scene: fog
  text: "Dust hides both ends of the refugee column. A woman who agreed to carry someone’s baby for a minute has now had it two days."
- date: "2027-07-31"
  scene: mountain
  text: "The echo in this gorge is a tourist attraction. The woman who has secretly supplied it for years hears someone else get in first."
