- monthDay: "11-01"
  year: 1755
  text: "An earthquake strikes Lisbon on All Saints’ morning, when the churches are full and the candles lit."
- monthDay: "11-01"
  year: 1871
  text: "Stephen Crane, who will spend thirty hours in an open boat and make use of them, is born in Newark."
- monthDay: "11-02"
  year: 1808
  text: "Barbey d’Aurevilly is born in Normandy on the Day of the Dead."
- monthDay: "11-02"
  year: 1960
  text: "Penguin is acquitted over Lady Chatterley. The jury had been asked if they would let their servants read it."
- monthDay: "11-03"
  year: 1793
  text: "Olympe de Gouges, who wrote that a woman has the right to mount the scaffold, is guillotined."
- monthDay: "11-03"
  year: 1914
  text: "Georg Trakl, poet and army pharmacist, dies in a Kraków military hospital at twenty-seven."
- monthDay: "11-04"
  year: 1873
  text: "Izumi Kyōka is born in Kanazawa. His holy man will cross a forest that rains leeches."
- monthDay: "11-04"
  year: 1922
  text: "Howard Carter’s workmen uncover a step cut in the floor of the Valley of the Kings."
- monthDay: "11-05"
  year: 1884
  text: "James Elroy Flecker, whose Hassan has lovers choose one day together and death by torture, is born in Lewisham."
- monthDay: "11-05"
  year: 1963
  text: "Luis Cernuda, who took from Bécquer the title Where Oblivion Dwells, dies in exile in Mexico."
- monthDay: "11-06"
  year: 1833
  text: "Jonas Lie is born. A boyhood in Tromsø will supply his weird tales of the northern seas."
- monthDay: "11-06"
  year: 2001
  text: "Anthony Shaffer, who sent a policeman to Summerisle in The Wicker Man, dies in London."
- monthDay: "11-07"
  year: 1838
  text: "Villiers de l’Isle-Adam is born in Brittany. In his novel, Edison will build a woman."
- monthDay: "11-07"
  year: 1913
  text: "Albert Camus is born in Algeria. His plague will begin with one dead rat on a landing."
- monthDay: "11-08"
  year: 1847
  text: "Bram Stoker is born at Clontarf. He will not stand upright until he is about seven."
- monthDay: "11-08"
  year: 1954
  text: "Kazuo Ishiguro, whose narrators will be the last to understand their own stories, is born in Nagasaki."
- monthDay: "11-09"
  year: 1778
  text: "Piranesi dies in Rome. De Quincey will describe his staircases without having seen them."
- monthDay: "11-09"
  year: 1928
  text: "Anne Sexton, who will retell Grimm in the person of a middle-aged witch, is born in Massachusetts."
- monthDay: "11-10"
  year: 1847
  text: "The Stephen Whitney mistakes one Irish lighthouse for another in fog. The Fastnet light will be the result."
- monthDay: "11-10"
  year: 1891
  text: "Rimbaud dies in a Marseille hospital, a day after dictating a letter asking when he can be carried aboard."
- monthDay: "11-11"
  year: 1855
  text: "Kierkegaard dies in Copenhagen, having refused communion from a state pastor."
- monthDay: "11-11"
  year: 1880
  text: "Ned Kelly is hanged in Melbourne. His death mask is on show in a waxworks the next day."
- monthDay: "11-12"
  year: 1865
  text: "Elizabeth Gaskell dies at tea, in mid-sentence, in a house that she has bought without telling her husband."
- monthDay: "11-12"
  year: 2007
  text: "Ira Levin, who improved the wives of Stepford, dies in Manhattan."
- monthDay: "11-13"
  year: 1850
  text: "Robert Louis Stevenson is born in Edinburgh. His nursery will hold a cabinet made by Deacon Brodie."
- monthDay: "11-13"
  year: 1952
  text: "Margaret Wise Brown, who had children say goodnight to nobody, dies in Nice."
- monthDay: "11-14"
  year: 1851
  text: "Moby-Dick is published in New York, inscribed to Hawthorne."
- monthDay: "11-14"
  year: 1916
  text: "Saki dies by a sniper’s bullet on the Somme, just after telling a man to put out a cigarette."
- monthDay: "11-15"
  year: 1890
  text: "Richmal Crompton is born in Bury. Between William books she will write a collection of ghost stories, Mist."
- monthDay: "11-15"
  year: 1930
  text: "J. G. Ballard is born in Shanghai, where he will see his first drained swimming pools."
- monthDay: "11-16"
  year: 1896
  text: "Joan Lindsay is born. Picnic at Hanging Rock will be published without the chapter that explains it."
- monthDay: "11-16"
  year: 1930
  text: "Chinua Achebe is born at Ogidi. In his first novel the missionaries are given a plot in the Evil Forest."
- monthDay: "11-17"
  year: 1917
  text: "Rodin dies at Meudon. After thirty-seven years, his Gates of Hell are still in plaster."
- monthDay: "11-17"
  year: 1968
  text: "Mervyn Peake, builder of Gormenghast, dies at fifty-seven."
- monthDay: "11-18"
  year: 1922
  text: "Proust dies in Paris, having worked the night before on the death of his novelist Bergotte."
- monthDay: "11-18"
  year: 1939
  text: "Margaret Atwood is born in Ottawa. She will dedicate a novel to a woman hanged for witchcraft who survived."
- monthDay: "11-19"
  year: 1828
  text: "Schubert dies at thirty-one. He has been correcting the proofs of Winterreise in bed."
- monthDay: "11-19"
  year: 1949
  text: "James Ensor, who long ago etched himself as a skeleton in the year 1960, dies in Ostend."
- monthDay: "11-20"
  year: 1820
  text: "A sperm whale rams the Essex twice. Her crew avoid the nearest islands for fear of cannibals."
- monthDay: "11-20"
  year: 1858
  text: "Selma Lagerlöf is born. In her tale, the last to die each year must drive Death’s cart for the next."
- monthDay: "11-21"
  year: 1870
  text: "Karel Jaromír Erben, archivist and poet of the noon witch and the water goblin, dies in Prague."
- monthDay: "11-21"
  year: 1953
  text: "Piltdown Man is declared a forgery: a human skull, an ape’s jaw and some stain."
- monthDay: "11-22"
  year: 1819
  text: "George Eliot is born. In “The Lifted Veil” she will revive a corpse by transfusion, to make an accusation."
- monthDay: "11-22"
  year: 1869
  text: "A clipper is launched at Dumbarton and named Cutty Sark, after the shift worn by Burns’s witch."
- monthDay: "11-23"
  year: 1887
  text: "William Henry Pratt is born in south London. Meant for the consular service, he will become Boris Karloff."
- monthDay: "11-23"
  year: 1990
  text: "Roald Dahl, whose landlady stuffed her own pets, dies in Oxford."
- monthDay: "11-24"
  year: 1859
  text: "On the Origin of Species is published. It says almost nothing about man, and nobody is deceived."
- monthDay: "11-24"
  year: 1870
  text: "Lautréamont dies at twenty-four in a hotel in besieged Paris. The certificate gives no cause."
- monthDay: "11-25"
  year: 1952
  text: "The Mousetrap opens in London, with a guest house cut off by snow."
- monthDay: "11-25"
  year: 1970
  text: "Mishima Yukio leaves the last pages of his tetralogy for his publisher in the morning, and dies at midday."
- monthDay: "11-26"
  year: 1855
  text: "Adam Mickiewicz, who made a drama of the feast for the dead in Forefathers’ Eve, dies in Constantinople."
- monthDay: "11-26"
  year: 1922
  text: "Carter puts a candle through a hole in Tutankhamun’s door. The escaping air makes it flicker."
- monthDay: "11-27"
  year: 1810
  text: "Sweeps, pianos, a coffin and the Lord Mayor arrive at one house in Berners Street, all sent for by a hoaxer."
- monthDay: "11-27"
  year: 1852
  text: "Ada Lovelace dies at thirty-six, as Byron did, and asks to lie beside the father she never knew."
- monthDay: "11-28"
  year: 1757
  text: "William Blake, who will see a tree full of angels at Peckham Rye, is born over a Soho hosier’s."
- monthDay: "11-28"
  year: 1859
  text: "Washington Irving dies at Sunnyside, a short ride from his plot in Sleepy Hollow Cemetery."
- monthDay: "11-29"
  year: 1802
  text: "Wilhelm Hauff, whose charcoal burner trades his heart for a stone, is born in Stuttgart."
- monthDay: "11-29"
  year: 1832
  text: "Louisa May Alcott is born. As A. M. Barnard she will write the lurid tales that she prefers."
- monthDay: "11-30"
  year: 1900
  text: "Oscar Wilde dies at the Hôtel d’Alsace, on bad terms with the wallpaper."
- monthDay: "11-30"
  year: 1935
  text: "Pessoa dies in Lisbon, leaving a trunk with more than twenty-five thousand papers in it."
