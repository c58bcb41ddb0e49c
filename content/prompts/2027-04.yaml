- date: "2027-04-01"
  scene: house
  text: "As a joke, the whole household agrees to behave as though the youngest were invisible. By evening nobody is willing to be first to stop."
- date: "2027-04-02"
  scene: sea
  text: "A woman who gave up her voice to marry inland is taken by her husband, as a treat, to the seaside."
- date: "2027-04-03"
  scene: forest
  text: "Laying a hedge, a labourer finds that the old stems were woven to keep something in the wood, and that he has undone forty yards."
- date: "2027-04-04"
  scene: fog
  text: "The census taker has one more address. The woman who answers asks whether he wants everyone, or only the living."
- date: "2027-04-05"
  scene: moor
  text: "Peat cutters turn up a body two thousand years old, and before the archaeologist can date it a local man confesses."
- date: "2027-04-06"
  scene: river
  text: "Elver fishermen keep to their own stretches of the bank at night. Someone has taken your dead father’s, and has his cough."
- date: "2027-04-07"
  scene: house
  text: "The estate agent has fifteen minutes to show the flat before the noise starts."
- date: "2027-04-08"
  scene: mountain
  text: "A hermit who has been brought bread daily for twenty years comes down to ask why it has stopped."
- date: "2027-04-09"
  scene: sea
  text: "Draft the advertisement for a third lighthouse keeper, as composed by the two who remain."
- date: "2027-04-10"
  scene: forest
  text: "The number of times you hear the first cuckoo is the number of years you have left. A boy hides in the copse, imitating it for his grandfather."
- date: "2027-04-11"
  scene: house
  text: "A wet nurse comes to suspect that she is being brought two different babies."
- date: "2027-04-12"
  scene: river
  text: "The new bridge has fallen twice. The masons, who know the traditional remedy, have started being generous to an orphan."
- date: "2027-04-13"
  scene: fog
  text: "“You were very brave last time,” says the dentist, whom you have never seen before, in a town where you have only broken down."
- date: "2027-04-14"
  scene: sea
  text: "The wireless operator can hear a ship calling for help. His captain has gone to bed, leaving orders, and has a temper."
- date: "2027-04-15"
  scene: moor
  text: "Lapwings rise whenever anything crosses the field. From the kitchen window a woman watches them go up, in sequence, nearer and nearer."
- date: "2027-04-16"
  scene: house
  text: "Cleaning a family portrait, the restorer finds that a fourth child has been painted out, and that the overpaint is still soft."
- date: "2027-04-17"
  scene: mountain
  text: "A surveyor’s figures show the hill to be nine feet higher than last year. The villagers ask him, civilly, to put down the old number."
- date: "2027-04-18"
  scene: forest
  text: "She has gathered wild garlic here for forty years and could not possibly mistake the leaf. Counsel invites her to say so again."
- date: "2027-04-19"
  scene: river
  text: "Your rowing partner, behind you in the boat, chooses the middle of the reservoir to mention that she has read the letters."
- date: "2027-04-20"
  scene: house
  text: "The bees must be told of every death in the family. A daughter overhears her mother telling them of one in advance."
- date: "2027-04-21"
  scene: moor
  text: "A governess, set down at the crossroads with her trunk, meets her predecessor waiting for the same coach back, and they have five minutes."
- date: "2027-04-22"
  scene: fog
  text: "An ambulance crew is sent for the third time tonight to the same empty lay-by. This time they decide to wait."
- date: "2027-04-23"
  scene: mountain
  text: "The dragon is dead, and the town that lived by feeding it holds a public meeting about the knight."
- date: "2027-04-24"
  scene: house
  text: "Watchers in the church porch on St Mark’s Eve see the year’s dead file past. One of them sells life insurance."
- date: "2027-04-25"
  scene: sea
  text: "After a week adrift, the mate proposes a lottery, and produces from his pocket slips that were evidently cut before the ship sank."
- date: "2027-04-26"
  scene: forest
  text: "A child missing since Monday walks out of the bluebells clean, fed and anxious to know whether the other family will be all right."
- date: "2027-04-27"
  scene: river
  text: "I have been asked to baptise the same man four times, and each time he asks to be held under longer."
- date: "2027-04-28"
  scene: house
  text: "The swallows are back, and want to get into the outhouse that you bricked up in the winter."
- date: "2027-04-29"
  scene: fog
  text: "An understudy, crossing the park in the mist, finds the leading lady lying hurt and calling out. Curtain is at half past seven."
- date: "2027-04-30"
  scene: mountain
  text: "On Walpurgis Night a husband follows his wife up the mountain and is mortified to see how junior she is."
