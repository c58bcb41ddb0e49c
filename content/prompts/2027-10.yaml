- date: "2027-10-01"
  scene: house
  text: "The sweep says that the chimney is blocked by something that was climbing down, and asks how long the family has been lighting fires."
- date: "2027-10-02"
  scene: forest
  text: "A stalker imitates a stag’s roar to draw it in. What replies is imitating a man imitating a stag."
- date: "2027-10-03"
  scene: fog
  text: "Found delirious in another man’s clothes, a writer has four days to make a busy doctor understand one name."
- date: "2027-10-04"
  scene: sea
  text: "Seals are pupping in the cove, and a fisherman’s daughter has found, in the rafters, a skin too small to be her mother’s."
- date: "2027-10-05"
  scene: moor
  text: "The satnav has been giving directions in a gradually lower voice, and now asks you to switch off the headlights."
- date: "2027-10-06"
  scene: river
  text: "A woman counting salmon at the fish pass, through a window below the waterline, has to decide which column to put that in."
- date: "2027-10-07"
  scene: house
  text: "The auctioneer clearing a dead man’s rooms has a telephone bidder who wants everything and knows what is in the drawers."
- date: "2027-10-08"
  scene: mountain
  text: "Closing the refuge for winter, the warden must by custom leave the door unlocked and the table laid. Her replacement has brought a padlock."
- date: "2027-10-09"
  scene: forest
  text: "Pigs turned out for the acorns have come home each night this week without appetite."
- date: "2027-10-10"
  scene: sea
  text: "An insurance assessor notices that the widow ordered her mourning two days before the storm."
- date: "2027-10-11"
  scene: fog
  text: "At an identity parade, the witness walks past the suspect and stops in front of you, who were brought in off the street to make up numbers."
- date: "2027-10-12"
  scene: house
  text: "Set down the house rules of a lodging where each rule was added after a particular tenant."
- date: "2027-10-13"
  scene: moor
  text: "A scarecrow has appeared in the next farm’s field wearing the coat that you threw down a mineshaft."
- date: "2027-10-14"
  scene: river
  text: "The anonymous letters have reached everyone in the riverside terrace except you, and the neighbours have noticed."
- date: "2027-10-15"
  scene: forest
  text: "As the leaves come down, a house becomes visible across the valley, with a telescope."
- date: "2027-10-16"
  scene: mountain
  text: "An abbess is informed that the convent’s incorrupt saint has begun to go off, a week before the bishop comes. One novice is much the same height."
- date: "2027-10-17"
  scene: house
  text: "The hearing aid is a great success, and Grandfather wants to know how long the rest of you have been putting up with that."
- date: "2027-10-18"
  scene: sea
  text: "“I only pick up what’s washed in,” says the beachcomber, who is wearing a watch that you buried at sea with its owner."
- date: "2027-10-19"
  scene: fog
  text: "A tour guide on the ghost walk sees that tonight’s route has been altered to finish outside her own front door."
- date: "2027-10-20"
  scene: moor
  text: "Nobody has claimed the sin-eater’s bread and ale. The family look round for someone hungry enough, and you have been walking since Tuesday."
- date: "2027-10-21"
  scene: river
  text: "The dye works turns the stream a different colour every day, by which means a prisoner downstream is being sent a message."
- date: "2027-10-22"
  scene: house
  text: "An antiquary has worked out the inscription all but the last word, and has a habit of reading aloud."
- date: "2027-10-23"
  scene: forest
  text: "The sawmill’s blade strikes iron at the heart of an oak. It is a manacle, closed, and the foreman wants the order finished."
- date: "2027-10-24"
  scene: mountain
  text: "I was the only one who saw the signal from the north face, and I had just got warm."
- date: "2027-10-25"
  scene: sea
  text: "A rig worker on the night shift is asked by the drill crew, without explanation, whether he knows any prayers for apologising."
- date: "2027-10-26"
  scene: fog
  text: "The sentry has been given tonight’s password. Out of the mist, one after another, come his friends, with yesterday’s."
- date: "2027-10-27"
  scene: house
  text: "A doll’s hospital receives the same doll every month, with injuries that the mender has started reporting to the police."
- date: "2027-10-28"
  scene: moor
  text: "The last speaker of a language agrees to be recorded, on condition that the linguist never plays back one word out of doors."
- date: "2027-10-29"
  scene: river
  text: "Your twin’s body has been recovered from the estuary, carrying your papers, and it strikes you how much you owe."
- date: "2027-10-30"
  scene: forest
  text: "On Mischief Night the boys lift a cottage gate off its hinges. The old woman runs after them through the trees, crying that they don’t understand."
- date: "2027-10-31"
  scene: house
  text: "The clocks go back tonight. A woman who did something unforgivable at half past one watches the hour come round again."
