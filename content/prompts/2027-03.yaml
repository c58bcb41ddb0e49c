- date: "2027-03-01"
  scene: mountain
  text: "The quarry’s male voice choir has lost all its basses in one accident. At rehearsal the conductor cannot bring himself to say that the chord is complete."
- date: "2027-03-02"
  scene: house
  text: "Stripping wallpaper, a decorator uncovers a child’s height marked year by year, up the wall and some way across the ceiling."
- date: "2027-03-03"
  scene: river
  text: "The flood is at the fifth stair. The couple on the landing have a boat, and an attic whose occupant they have never declared."
- date: "2027-03-04"
  scene: moor
  text: "To make a ewe accept an orphan, you dress it in her dead lamb’s skin. A shepherd’s foster child has been watching closely."
- date: "2027-03-05"
  scene: sea
  text: "A ship’s cook realises from the stores ordered that the captain has provisioned for the outward voyage only."
- date: "2027-03-06"
  scene: forest
  text: "The rooks have left the elms, which is said to mean the end of the family. The heir is out at dawn with bread and a ladder."
- date: "2027-03-07"
  scene: house
  text: "On Mothering Sunday a maid walks eleven miles home and is received, very kindly, as a visitor."
- date: "2027-03-08"
  scene: fog
  text: "Every woman in the laundry saw what happened to the foreman. Give the inspector’s account of a morning spent interviewing them in the steam."
- date: "2027-03-09"
  scene: river
  text: "“That’s not the one we’re dragging for,” says the sergeant. “Put it back.”"
- date: "2027-03-10"
  scene: moor
  text: "Heather burning begins at noon. The keeper knows who is hiding on that hill, and has been handed the torch."
- date: "2027-03-11"
  scene: house
  text: "A locksmith is asked to fit a bolt on the outside of a nursery door, at a height convenient for a child."
- date: "2027-03-12"
  scene: mountain
  text: "The snow is retreating up the pasture at ten yards a day. Calculate, as the narrator does, how long the engagement can last."
- date: "2027-03-13"
  scene: sea
  text: "Your late brother’s lobster pots are still being baited. You need the money, so you have been hauling them."
- date: "2027-03-14"
  scene: forest
  text: "A tree surgeon, sixty feet up, can see into the walled garden. His client, below, holding the rope, asks whether he has a good view."
- date: "2027-03-15"
  scene: fog
  text: "Warned to stay indoors today by a fortune-teller, a councillor finds his colleagues unusually anxious that he should attend."
- date: "2027-03-16"
  scene: house
  text: "Spring cleaning turns up a diary in your own handwriting, in which you are frightened of someone you now like very much."
- date: "2027-03-17"
  scene: moor
  text: "An emigrant returns rich to the townland and offers to buy the one field that his family was paid to forget."
- date: "2027-03-18"
  scene: river
  text: "The miller’s wheel has stopped with the race running full. He sends for his daughter to clear it, because her arms are thinner."
- date: "2027-03-19"
  scene: sea
  text: "Gales have taken another yard of cliff. An old man refuses to be evacuated until he has finished moving something from the garden."
- date: "2027-03-20"
  scene: forest
  text: "Volunteers carrying toads across a woodland road at night notice that one of their number, with the largest bucket, is carrying them back."
- date: "2027-03-21"
  scene: house
  text: "Day and night being equal, the twins who share one job, one name and one wife meet to renegotiate."
- date: "2027-03-22"
  scene: mountain
  text: "The first pedlar over the pass each spring brings the village its news. This year he must tell them that they backed the losing side."
- date: "2027-03-23"
  scene: river
  text: "A water diviner’s rod dips over the cellar of the only man who has ever been kind to her."
- date: "2027-03-24"
  scene: fog
  text: "I gave a stranger wrong directions on the marsh road, for no reason, and have been buying the local paper ever since."
- date: "2027-03-25"
  scene: house
  text: "Rents are due on Lady Day. The oldest lease on the estate specifies no money, and the new landlord has asked to be paid."
- date: "2027-03-26"
  scene: moor
  text: "The man playing Judas in the village Passion has noticed that this year nobody has shown him how the harness works."
- date: "2027-03-27"
  scene: sea
  text: "A diver inside a sunken ferry, with twelve minutes of air, finds a cabin door being held shut."
- date: "2027-03-28"
  scene: forest
  text: "The Easter egg hunt follows rhyming clues, which Father wrote before he left. The adults have begun to see where they lead, and to run."
- date: "2027-03-29"
  scene: house
  text: "Having been mourned, insured and replaced, a man raised from the dead tries to make himself useful about the house."
- date: "2027-03-30"
  scene: mountain
  text: "The mountain rescue team is called out by a woman who gives her exact position and begs them not to come before daylight."
- date: "2027-03-31"
  scene: river
  text: "On the last day before she retires, a coroner takes out the one drowning she got wrong on purpose."
