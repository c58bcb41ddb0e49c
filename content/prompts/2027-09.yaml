- date: "2027-09-01"
  scene: house
  text: "A new teacher is advised to call the last name on the register, leave a short pause, and mark it present."
- date: "2027-09-02"
  scene: river
  text: "With the city burning behind him, a waterman has room for one more passenger or for the harpsichord he has been paid to take."
- date: "2027-09-03"
  scene: moor
  text: "Evacuees are being picked over in a village hall. The couple who choose you have brought a coat that already has your name in it."
- date: "2027-09-04"
  scene: forest
  text: "A mushroom inspector at the market is shown a basket by his former wife, and asked whether these would be all right for two."
- date: "2027-09-05"
  scene: sea
  text: "The herring have come back after fifty years. Only the oldest woman on the quay remembers what was promised if they did."
- date: "2027-09-06"
  scene: mountain
  text: "Three herdsmen made a straw woman for company on the high pasture. Tomorrow they go down, and she has asked which of them is staying."
- date: "2027-09-07"
  scene: fog
  text: "I identify bodies for people who cannot face it, for a fee, and I always say yes."
- date: "2027-09-08"
  scene: house
  text: "The surveyor’s outside measurements exceed his inside ones by a room. The vendor offers to drop the price by exactly its value."
- date: "2027-09-09"
  scene: river
  text: "Eels are crossing the wet meadow by night on their way to the sea, and the eel catcher’s foundling has been standing at the door."
- date: "2027-09-10"
  scene: forest
  text: "Hop pickers sleep six to a hut. A girl wakes to hear the other five rehearsing what they will tell her mother."
- date: "2027-09-11"
  scene: moor
  text: "A dry-stone waller, rebuilding a gap, finds a child’s shoe in every yard, and has been supplied with a bag of new ones."
- date: "2027-09-12"
  scene: sea
  text: "Transcribe the shipping forecast as heard by a woman who has altered her husband’s barometer."
- date: "2027-09-13"
  scene: house
  text: "An organ recipient accepts an invitation to dinner from the donor’s parents, who have laid no place for her and brought out a stethoscope."
- date: "2027-09-14"
  scene: mountain
  text: "The vineyard’s best year was the one in which a labourer fell into the vat. The bank has given the owner one more vintage."
- date: "2027-09-15"
  scene: fog
  text: "A lamplighter on his final round, before the street goes electric, is begged by a resident to leave one burning, and told why."
- date: "2027-09-16"
  scene: river
  text: "The body has lodged midstream, on the frontier. Two policemen, each with a pole, face one another across the water."
- date: "2027-09-17"
  scene: forest
  text: "Grafting has kept one apple tree going for three centuries. The heir who wants it felled is invited to taste the fruit first."
- date: "2027-09-18"
  scene: house
  text: "“Before you meet Mother,” he says on the step, “you should know that we all answer her.”"
- date: "2027-09-19"
  scene: moor
  text: "Whoever cuts the last sheaf is guest of honour at the supper. The regular hands have slowed almost to a stop, and the student is working splendidly."
- date: "2027-09-20"
  scene: sea
  text: "An island is being evacuated for good. The nurse, checking the list at the jetty, knows of one inhabitant who is not on it."
- date: "2027-09-21"
  scene: mountain
  text: "A mine’s rescue party, hearing tapping, spells out the message as far as a request that they stop digging."
- date: "2027-09-22"
  scene: house
  text: "A biographer, lodging with her subject’s widow, finds that the letters she is given each morning have begun to answer her private doubts."
- date: "2027-09-23"
  scene: fog
  text: "Cobwebs, white with dew, cover the whole lawn unbroken. The visitor at the French window says that he walked up from the gate."
- date: "2027-09-24"
  scene: river
  text: "A poacher, lying up under the bank, witnesses a murder that he can report only by losing his cottage."
- date: "2027-09-25"
  scene: forest
  text: "Your dog comes back out of the trees, and a moment later, limping and frantic, so does your dog."
- date: "2027-09-26"
  scene: sea
  text: "The ship’s figurehead was carved from life. Its model, now seventy, attends the breaking-up and asks the men to start gently."
- date: "2027-09-27"
  scene: house
  text: "Among the tins and marrows at the harvest festival, the vicar finds an offering that shows someone has understood the sermon literally."
- date: "2027-09-28"
  scene: mountain
  text: "Stopped by a landslip, a hearse driver and the sole mourner must spend the night in the vehicle, and she wants the lid off."
- date: "2027-09-29"
  scene: moor
  text: "Blackberries picked after Michaelmas belong to the Devil. A woman with five children to feed goes out at midnight to talk terms."
- date: "2027-09-30"
  scene: river
  text: "The college porter has seen this same fresher arrive, by the water gate, every eleven years, and has finally been asked to carry the trunk."
