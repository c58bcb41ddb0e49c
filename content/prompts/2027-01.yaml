- date: "2027-01-01"
  scene: house
  text: "The first foot over the threshold this year belongs to the man the family paid, in October, to stay abroad."
- date: "2027-01-02"
  scene: river
  text: "The ice will bear one person at a time. Two sisters stand on the bank, each politely insisting that the other go first."
- date: "2027-01-03"
  scene: moor
  text: "A snowplough driver reaches the last farm after nine days and is asked, through the closed door, to come back tomorrow."
- date: "2027-01-04"
  scene: sea
  text: "Write the harbourmaster’s letter explaining why he logged the boat as safely home."
- date: "2027-01-05"
  scene: house
  text: "Twelfth Night, and the decorations must come down. Your mother has said that she will live until they do."
- date: "2027-01-06"
  scene: mountain
  text: "Three strangers arrive at a hill clinic with expensive presents for a baby whose birth the midwife has told nobody about."
- date: "2027-01-07"
  scene: forest
  text: "Paid by the tail, a foxcatcher has been breeding his own. The estate’s new agent asks to walk the wood with him."
- date: "2027-01-08"
  scene: fog
  text: "The night bus stops in freezing fog. The driver turns off the engine, walks down the aisle and sits beside you, facing front."
- date: "2027-01-09"
  scene: moor
  text: "With the ground too hard for digging until March, a widower keeps his wife in the barn and finds the marriage improving."
- date: "2027-01-10"
  scene: house
  text: "“We don’t heat that room,” says the landlady, though the snow on the roof above it has melted."
- date: "2027-01-11"
  scene: river
  text: "A lock-keeper has fished the same coat out of the canal three mornings running. Today he is cold enough to wear it."
- date: "2027-01-12"
  scene: mountain
  text: "Roped to a guide who has begun calling her by another client’s name, a climber has six hours of descent ahead."
- date: "2027-01-13"
  scene: sea
  text: "The island has had no supply boat for five weeks, and the minister’s family is not getting thinner."
- date: "2027-01-14"
  scene: house
  text: "A plumber, called to a burst pipe, must take up the one floorboard on which the householder is standing."
- date: "2027-01-15"
  scene: forest
  text: "You have followed your son’s tracks through the snow for a mile. Here is where he stopped running and began to walk beside someone."
- date: "2027-01-16"
  scene: fog
  text: "In the fourth day of a city smog, a blind piano tuner offers to guide a policeman to the address on his warrant."
- date: "2027-01-17"
  scene: forest
  text: "The wassailers go round the orchard singing to every tree but one. The new owner, meaning well, starts the verse herself."
- date: "2027-01-18"
  scene: house
  text: "I was hired to read aloud to an invalid. In the second week I noticed that she was correcting passages I had made up."
- date: "2027-01-19"
  scene: sea
  text: "A customs officer opens a crate marked as ship’s biscuit and finds it padded, ventilated and bolted from within."
- date: "2027-01-20"
  scene: house
  text: "On St Agnes’ Eve a girl goes supperless to bed to dream of her husband. At breakfast she cannot look at her sister’s fiancé."
- date: "2027-01-21"
  scene: moor
  text: "Digging ewes out of a drift, a shepherd comes to a breathing hole that is too large, with no dog willing to mark it."
- date: "2027-01-22"
  scene: river
  text: "The skating party has been circling the same dark patch all afternoon, and the host keeps calling for more music."
- date: "2027-01-23"
  scene: mountain
  text: "Describe dinner at an avalanche-bound hotel from the position of the waiter, who alone knows how much food there is."
- date: "2027-01-24"
  scene: sea
  text: "The lifeboat needs eight to launch. Seven are on the slip, and they have heard whose trawler it is."
- date: "2027-01-25"
  scene: house
  text: "Asked at a Burns supper to propose the toast to absent friends, the youngest guest innocently names one."
- date: "2027-01-26"
  scene: fog
  text: "A signalman has accepted a train that the next box swears it never sent. He has four minutes to choose a line for it."
- date: "2027-01-27"
  scene: forest
  text: "Firewood has been left at the widow’s door all winter. This morning’s load is sawn from something painted, with part of a name on it."
- date: "2027-01-28"
  scene: house
  text: "During a power cut, a woman holds her husband’s hand on the sofa and hears him find the torch in the kitchen."
- date: "2027-01-29"
  scene: mountain
  text: "The monks at the pass must shelter any traveller for three nights. It is the fourth evening, and no brother will go and tell him."
- date: "2027-01-30"
  scene: river
  text: "An anatomist’s supplier, short of stock in a healthy winter, invites his lodger for a walk along the towpath."
- date: "2027-01-31"
  scene: moor
  text: "The tax return is due at midnight, and a farmer’s accountant wants to know why he still pays wages to a man last seen in 1994."
