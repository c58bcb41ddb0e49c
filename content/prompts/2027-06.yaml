- date: "2027-06-01"
  scene: river
  text: "The barge family have always taken their dead home by water, non-stop, with right of way. The new lock-keeper wants to see inside the coffin."
- date: "2027-06-02"
  scene: moor
  text: "Having sold his wife at a fair for a joke, a man is visited twenty years later by the purchaser, who wants a refund."
- date: "2027-06-03"
  scene: house
  text: "When the registrar asks if anyone knows of an impediment, the entire congregation turns to look at an empty chair."
- date: "2027-06-04"
  scene: forest
  text: "From the high chair above a hedge maze, an attendant calls directions to a frightened woman and to the man who has tipped him."
- date: "2027-06-05"
  scene: sea
  text: "On the first night of the honeymoon, the purser greets your husband by another name and asks if he would like the usual cabin."
- date: "2027-06-06"
  scene: fog
  text: "A sea fret rolls over the school sports day during the long-distance race. The teacher holding the tape goes on holding it."
- date: "2027-06-07"
  scene: mountain
  text: "The glacier has returned a young guide, perfectly preserved. His fiancée, now eighty, is asked to identify him and account for the rope."
- date: "2027-06-08"
  scene: house
  text: "A perfumer is commissioned to recreate the smell of a first wife, for the second to wear."
- date: "2027-06-09"
  scene: river
  text: "Narrate a picnic by the weir in the voice of the aunt who was supposed to be counting the children."
- date: "2027-06-10"
  scene: moor
  text: "Rain is coming, the hay is down, and the only men available to get it in are the ones who burned her last barn."
- date: "2027-06-11"
  scene: sea
  text: "Becalmed for nineteen days, a crew starts taking an interest in which of them came aboard last."
- date: "2027-06-12"
  scene: forest
  text: "A woman who leaves scraps for the badgers finds the plate returned washed."
- date: "2027-06-13"
  scene: house
  text: "Your sister’s imaginary friend, unmentioned for thirty years, has sent regrets that he cannot attend her wedding and will call afterwards."
- date: "2027-06-14"
  scene: mountain
  text: "An astronomer has talked his captors into sparing him by predicting an eclipse. On the morning, he finds the slip in his arithmetic."
- date: "2027-06-15"
  scene: fog
  text: "In a town where it never gets dark in June, a burglar and an insomniac have started nodding to each other."
- date: "2027-06-16"
  scene: river
  text: "Kept indoors by rain at a lakeside villa, five friends agree to tell ghost stories. The doctor’s is plainly about one of the others."
- date: "2027-06-17"
  scene: house
  text: "A photographer is hired to pose a dead child with her living twin, and the parents will not say which is to keep still."
- date: "2027-06-18"
  scene: sea
  text: "“Swim parallel to the shore,” the lifeguard calls through the megaphone, “and please don’t look at what I am looking at.”"
- date: "2027-06-19"
  scene: forest
  text: "The scoutmaster’s invented legend has been embroidered by the boys with one detail that is true, and that only he should know."
- date: "2027-06-20"
  scene: mountain
  text: "A father and grown son climb to scatter ashes. Near the top, the father admits that the urn is empty and he wanted to talk."
- date: "2027-06-21"
  scene: moor
  text: "It is said that nobody can count the stones twice and get the same total. At sunrise a schoolgirl does, and the guide begs her to recount."
- date: "2027-06-22"
  scene: house
  text: "The night nurse has been told that the patient will plead, will sound perfectly sane, and will claim to be the night nurse."
- date: "2027-06-23"
  scene: river
  text: "Girls float wreaths downstream on Midsummer Eve to learn where they will marry. One wreath sets off against the current, and its owner picks up her shoes."
- date: "2027-06-24"
  scene: forest
  text: "Waking in the wood, cured of a night’s enchantment, three lovers agree not to tell the fourth that his has been left on."
- date: "2027-06-25"
  scene: sea
  text: "A cartographer invented an island to catch plagiarists. A man has come to her office who was born there."
- date: "2027-06-26"
  scene: fog
  text: "The town has finally raised the piper’s fee, with interest, and sends its oldest inhabitant, who was lame as a boy, to deliver it."
- date: "2027-06-27"
  scene: house
  text: "I house-sit for people who ring every evening to ask, in a careful voice, which rooms I have been in."
- date: "2027-06-28"
  scene: moor
  text: "Shearing reveals that someone has been writing on the sheep, a word to each, and the flock will not stand in order."
- date: "2027-06-29"
  scene: river
  text: "The narrowboat enters a two-mile tunnel with a married couple aboard. Write only what the boat behind can hear."
- date: "2027-06-30"
  scene: mountain
  text: "A bus driver on a hairpin road sees in his mirror that all the local passengers have moved to one side and shut their eyes."
