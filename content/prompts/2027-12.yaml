- date: "2027-12-01"
  scene: house
  text: "Behind each door of a home-made Advent calendar is a drawing of a room in your flat. The sender has numbered the bedroom twenty-four."
- date: "2027-12-02"
  scene: sea
  text: "Frozen in for the winter, an expedition starts a newspaper to keep up morale. Somebody is submitting the obituaries early."
- date: "2027-12-03"
  scene: fog
  text: "A novelist’s car is found abandoned by a pool. At a spa hotel, under another name, she joins the other guests in discussing the husband."
- date: "2027-12-04"
  scene: mountain
  text: "The pit ponies are brought up when the colliery closes, and one of them is still being led."
- date: "2027-12-05"
  scene: forest
  text: "Six young men of the village dress as devils to frighten the children. Afterwards, in the barn, five are struggling with the sixth one’s mask."
- date: "2027-12-06"
  scene: house
  text: "A department-store Father Christmas is asked by a small boy for something that obliges him to find out where the boy lives."
- date: "2027-12-07"
  scene: river
  text: "The frost fair has been on the river a week, and the man who measures the ice has been bought a great many drinks by the stallholders."
- date: "2027-12-08"
  scene: moor
  text: "A district nurse, snowed in with a dying patient, is offered the farm if she will write down a different time."
- date: "2027-12-09"
  scene: sea
  text: "Every December the shipowner sends a goose to each family he has bereaved. This year they have invited him to eat it."
- date: "2027-12-10"
  scene: house
  text: "Write a cheerful round-robin letter from which the reader gradually gathers that one member of the family is no longer being mentioned."
- date: "2027-12-11"
  scene: fog
  text: "After the office party, a colleague nobody can place offers you a lift, and has already adjusted the seat to suit you."
- date: "2027-12-12"
  scene: forest
  text: "Cutting mistletoe, a man falls and lies with a broken hip in sight of his own kitchen, where his wife is slowly drawing the curtains."
- date: "2027-12-13"
  scene: mountain
  text: "The eldest daughter brings coffee at dawn, in white, crowned with candles. The couple sitting up in bed have no children."
- date: "2027-12-14"
  scene: house
  text: "The pantomime horse has given its best performance ever, and the front half has just had a message that the back half missed his train."
- date: "2027-12-15"
  scene: river
  text: "A man about to jump from the bridge is shown how the town would have fared without him. The angel, embarrassed, checks the figures."
- date: "2027-12-16"
  scene: moor
  text: "Carol singers at an outlying farm are asked to keep going, whatever they hear, until the farmer comes back downstairs."
- date: "2027-12-17"
  scene: sea
  text: "The relief boat is nine days late, and the keeper has been writing the log in two hands."
- date: "2027-12-18"
  scene: forest
  text: "The Yule log must burn for twelve days or the luck leaves the house. The servant set to watch it has noticed what is nesting inside."
- date: "2027-12-19"
  scene: house
  text: "A miser wakes reformed and overflowing with love. His clerk, who has been embezzling for years, learns that they are to go through the books together."
- date: "2027-12-20"
  scene: fog
  text: "In the dead-letter office, a sorter has been answering one child’s letters to her missing father. The child writes that she is coming to stay."
- date: "2027-12-21"
  scene: mountain
  text: "The sun leaves this valley in November, and on the shortest day someone is sent up to ask for it back. Last year’s envoy was rude."
- date: "2027-12-22"
  scene: river
  text: "“Only me,” calls the voice from the houseboat’s hatch, as it has every night, and tonight you have forgotten to say the other half."
- date: "2027-12-23"
  scene: sea
  text: "The last ferry before Christmas is full of islanders going home, and none of them will sit near the present you were asked to carry."
- date: "2027-12-24"
  scene: moor
  text: "At midnight the cattle are given speech. The farmer has gone out to the byre beforehand, to ask what they intend to say."
- date: "2027-12-25"
  scene: house
  text: "After Christmas dinner, the children put on a play of their own devising, about something that happened before any of them was born."
- date: "2027-12-26"
  scene: forest
  text: "A page, treading in his master’s footprints through the snow, sees them change."
- date: "2027-12-27"
  scene: fog
  text: "Thank an aunt, by letter, for a gift that shows she knows what you did."
- date: "2027-12-28"
  scene: river
  text: "The soldier billeted at the mill has orders concerning every boy under two. The family has put theirs in a dress, and he offers to help with her bath."
- date: "2027-12-29"
  scene: mountain
  text: "Twelve strangers in a snowbound railway carriage discover that they all know the same man, and that he bought their tickets."
- date: "2027-12-30"
  scene: sea
  text: "An old woman settles every debt before the year ends. The last takes her down to the shore, with her shoes left on the wall."
- date: "2027-12-31"
  scene: fog
  text: "The ringers must toll once for each of the year’s dead. The captain of the tower, with ten minutes left, tells them to add one."
