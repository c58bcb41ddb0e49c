- monthDay: "01-01"
  year: 1768
  text: "Maria Edgeworth is born. In Castle Rackrent she will let a loyal steward narrate the ruin of his masters."
- monthDay: "01-01"
  year: 1854
  text: "James Frazer, who will gather the world’s sacrifices into The Golden Bough from a Cambridge study, is born in Glasgow."
- monthDay: "01-02"
  year: 1860
  text: "The French Academy of Sciences is told of a new planet, Vulcan. It does not exist."
- monthDay: "01-02"
  year: 1924
  text: "Sabine Baring-Gould dies, author of both “Onward, Christian Soldiers” and The Book of Were-Wolves."
- monthDay: "01-03"
  year: 1882
  text: "Harrison Ainsworth, whose Rookwood sent Dick Turpin galloping to York, dies at Reigate."
- monthDay: "01-03"
  year: 1892
  text: "J. R. R. Tolkien, who will tell the critics of Beowulf to take its monsters seriously, is born in Bloemfontein."
- monthDay: "01-04"
  year: 1785
  text: "Jacob Grimm, the elder brother and the grammarian, is born at Hanau."
- monthDay: "01-04"
  year: 1960
  text: "Albert Camus dies in his publisher’s car, with an unused train ticket in his pocket."
- monthDay: "01-05"
  year: 1932
  text: "Umberto Eco is born. He will say that he began his first novel because he felt like poisoning a monk."
- monthDay: "01-05"
  year: 1953
  text: "Waiting for Godot opens at the little Théâtre de Babylone in Paris, with one tree."
- monthDay: "01-06"
  year: 1832
  text: "Gustave Doré, who will settle what Dante’s Hell looks like, is born in Strasbourg."
- monthDay: "01-06"
  year: 1885
  text: "Peter Christen Asbjørnsen, forester and collector of Norway’s trolls, dies in Christiania."
- monthDay: "01-07"
  year: 1891
  text: "Zora Neale Hurston is born. She will study hoodoo in New Orleans by becoming an initiate."
- monthDay: "01-07"
  year: 1986
  text: "Juan Rulfo dies in Mexico City, three decades after Pedro Páramo and its town of murmuring dead."
- monthDay: "01-08"
  year: 1824
  text: "Wilkie Collins is born in Marylebone, a landscape painter’s son with a bulge on his forehead."
- monthDay: "01-08"
  year: 1896
  text: "Paul Verlaine dies in a Paris lodging, having spent his last winters in public hospitals."
- monthDay: "01-09"
  year: 1909
  text: "Shackleton plants a flag ninety-seven nautical miles short of the South Pole and turns round."
- monthDay: "01-09"
  year: 1923
  text: "Katherine Mansfield runs up a flight of stairs at Fontainebleau, haemorrhages and dies, aged thirty-four."
- monthDay: "01-10"
  year: 1863
  text: "Londoners begin travelling underground, behind steam engines, in gaslit carriages."
- monthDay: "01-10"
  year: 1927
  text: "Fritz Lang’s Metropolis opens in Berlin. Its inventor builds a woman in a house marked with a pentagram."
- monthDay: "01-11"
  year: 1787
  text: "William Herschel finds two moons of Uranus, later named for the fairies Titania and Oberon."
- monthDay: "01-11"
  year: 1928
  text: "Thomas Hardy dies. His ashes will go to Westminster Abbey and his heart to Stinsford churchyard."
- monthDay: "01-12"
  year: 1628
  text: "Charles Perrault, the civil servant who will give Bluebeard’s wife her key, is born in Paris."
- monthDay: "01-12"
  year: 1976
  text: "Agatha Christie, who learned her poisons in a Torquay dispensary, dies of natural causes."
- monthDay: "01-13"
  year: 1893
  text: "Clark Ashton Smith is born in California. He will educate himself by reading an unabridged dictionary through."
- monthDay: "01-13"
  year: 1941
  text: "James Joyce dies in Zurich after an operation for a perforated ulcer."
- monthDay: "01-14"
  year: 1753
  text: "Bishop Berkeley, who held that to be is to be perceived, dies in Oxford while his wife is reading aloud."
- monthDay: "01-14"
  year: 1898
  text: "Lewis Carroll dies at his sisters’ house in Guildford, without having said what a Boojum looks like."
- monthDay: "01-15"
  year: 1759
  text: "The British Museum opens in Montagu House to “studious and curious persons”."
- monthDay: "01-15"
  year: 1962
  text: "A charred papyrus on the poems of Orpheus is found at Derveni, in the remains of a funeral pyre."
- monthDay: "01-16"
  year: 1605
  text: "The first part of Don Quixote, a case history of too much reading, is published in Madrid."
- monthDay: "01-16"
  year: 1901
  text: "Arnold Böcklin dies near Fiesole, having painted the Isle of the Dead five times."
- monthDay: "01-17"
  year: 1820
  text: "Anne Brontë is born at Thornton, the last of six. The family moves to Haworth in the spring."
- monthDay: "01-17"
  year: 1912
  text: "Scott reaches the South Pole, where the snow is already printed with the paws of Amundsen’s dogs."
- monthDay: "01-18"
  year: 1867
  text: "Rubén Darío, poet and disciple of Poe, is born in a Nicaraguan town that now bears his name."
- monthDay: "01-18"
  year: 1936
  text: "Rudyard Kipling, who put a dead daughter into “They” and a jilted woman into a phantom rickshaw, dies in London."
- monthDay: "01-19"
  year: 1809
  text: "Edgar Poe is born in Boston to two travelling actors. The Allan comes later."
- monthDay: "01-19"
  year: 1921
  text: "Patricia Highsmith, who will prefer snails to most people, is born in Fort Worth."
- monthDay: "01-20"
  year: 1900
  text: "John Ruskin dies at Brantwood. He ranked savageness first among the qualities of Gothic."
- monthDay: "01-20"
  year: 1962
  text: "Robinson Jeffers dies at Tor House, beside the tower that he built by hand from sea boulders."
- monthDay: "01-21"
  year: 1793
  text: "Louis XVI tries to address the crowd from the scaffold and is drowned out by drums."
- monthDay: "01-21"
  year: 1950
  text: "George Orwell dies of tuberculosis in a London hospital, three months after marrying there."
- monthDay: "01-22"
  year: 1788
  text: "Byron is born in London lodgings with a twisted foot. At ten he will inherit a ruined abbey."
- monthDay: "01-22"
  year: 1893
  text: "Conrad Veidt, the sleepwalker in Dr Caligari’s cabinet, is born in Berlin."
- monthDay: "01-23"
  year: 1866
  text: "Thomas Love Peacock, who made fun of his friend Shelley in Nightmare Abbey, dies at eighty."
- monthDay: "01-23"
  year: 1944
  text: "Edvard Munch dies at Ekely and leaves more than a thousand paintings to the city of Oslo."
- monthDay: "01-24"
  year: 1776
  text: "E. T. A. Hoffmann is born in Königsberg. He will be a judge by day and write “The Sandman” by night."
- monthDay: "01-24"
  year: 1862
  text: "Edith Wharton is born. Until her late twenties she will be unable to sleep in a room with a book of ghost stories."
- monthDay: "01-25"
  year: 1759
  text: "Robert Burns is born at Alloway, a short walk from the kirk where Tam o’ Shanter will see the witches."
- monthDay: "01-25"
  year: 1882
  text: "Virginia Woolf is born at 22 Hyde Park Gate, a tall, dark house in a cul-de-sac."
- monthDay: "01-26"
  year: 1849
  text: "Thomas Lovell Beddoes dies in Basel, with Death’s Jest-Book unpublished after twenty years of revision."
- monthDay: "01-26"
  year: 1855
  text: "Gérard de Nerval is found dead in the rue de la Vieille-Lanterne, with Aurélia half published."
- monthDay: "01-27"
  year: 1805
  text: "Samuel Palmer, painter of swollen moons over Kentish cornfields, is born in London."
- monthDay: "01-27"
  year: 1832
  text: "Charles Dodgson, later Lewis Carroll, is born in a Cheshire parsonage."
- monthDay: "01-28"
  year: 1813
  text: "Pride and Prejudice is published. Austen has sold the copyright outright for £110."
- monthDay: "01-28"
  year: 1939
  text: "W. B. Yeats dies on the French Riviera. Sligo will wait nine years for the coffin."
- monthDay: "01-29"
  year: 1845
  text: "“The Raven” appears in the New York Evening Mirror over Poe’s name."
- monthDay: "01-29"
  year: 2004
  text: "Janet Frame dies in Dunedin. A prize for her first book of stories had once cancelled her lobotomy."
- monthDay: "01-30"
  year: 1781
  text: "Adelbert von Chamisso, whose Peter Schlemihl sells his shadow to a man in grey, is born in Champagne."
- monthDay: "01-30"
  year: 1869
  text: "William Carleton, who wrote of the Irish peasantry as one of them, dies in Dublin."
- monthDay: "01-31"
  year: 1797
  text: "Franz Schubert is born in Vienna. He will set Goethe’s Erlking before he is nineteen."
- monthDay: "01-31"
  year: 1944
  text: "Jean Giraudoux, who put the water spirit Ondine on the Paris stage, dies."
