- monthDay: "04-01"
  year: 1883
  text: "Lon Chaney is born in Colorado Springs to deaf parents, and learns early to speak with his face."
- monthDay: "04-01"
  year: 1966
  text: "Brian O’Nolan, alias Flann O’Brien, dies. The Third Policeman, which he claimed to have lost, appears next year."
- monthDay: "04-02"
  year: 1805
  text: "Hans Christian Andersen is born in Odense. He will travel with a rope in case of fire."
- monthDay: "04-02"
  year: 1840
  text: "Émile Zola is born in Paris. The murderer in his Thérèse Raquin will visit the Morgue daily."
- monthDay: "04-03"
  year: 1783
  text: "Washington Irving is born in Manhattan, some twenty-five miles downriver of Sleepy Hollow."
- monthDay: "04-03"
  year: 1991
  text: "Graham Greene, who found a splinter of ice in the heart of a writer, dies at Vevey."
- monthDay: "04-04"
  year: 1846
  text: "Isidore Ducasse, who will sign Maldoror as the Comte de Lautréamont, is born in Montevideo."
- monthDay: "04-04"
  year: 1863
  text: "Ludwig Emil Grimm, the younger brother who drew the pictures for the tales, dies in Kassel."
- monthDay: "04-05"
  year: 1765
  text: "Edward Young dies at Welwyn. His Night Thoughts ran to nine nights and nearly ten thousand lines."
- monthDay: "04-05"
  year: 1917
  text: "Robert Bloch, Lovecraft’s teenage correspondent and later the author of Psycho, is born in Chicago."
- monthDay: "04-06"
  year: 1917
  text: "Leonora Carrington is born in Lancashire. Her debutante will send a hyena to the ball in her place."
- monthDay: "04-06"
  year: 1935
  text: "Edwin Arlington Robinson, who sent Luke Havergal to the western gate on advice from a grave, dies in New York."
- monthDay: "04-07"
  year: 1770
  text: "Wordsworth is born at Cockermouth. As a boy he will steal a boat and be followed by a mountain."
- monthDay: "04-07"
  year: 1836
  text: "William Godwin dies, and is to be buried with Mary Wollstonecraft in St Pancras churchyard."
- monthDay: "04-08"
  year: 1820
  text: "A farmer on Milos uncovers a marble Venus in two pieces."
- monthDay: "04-08"
  year: 1904
  text: "In Cairo, Aleister Crowley begins taking dictation from a voice behind his left shoulder, or so he will say."
- monthDay: "04-09"
  year: 1821
  text: "Charles Baudelaire is born in Paris. Translating Poe will take some seventeen years of his life."
- monthDay: "04-09"
  year: 1882
  text: "Dante Gabriel Rossetti, worn out by chloral, dies at Birchington on Easter Sunday."
- monthDay: "04-10"
  year: 1815
  text: "Tambora erupts. Next year’s ruined summer will keep Byron’s guests indoors, reading ghost stories."
- monthDay: "04-10"
  year: 1877
  text: "Alfred Kubin is born in Bohemia. His one novel describes a city built of second-hand houses, where the sun never shines."
- monthDay: "04-11"
  year: 1977
  text: "Jacques Prévert, who sent the Devil’s envoys to a wedding in Les Visiteurs du soir, dies in Normandy."
- monthDay: "04-11"
  year: 1987
  text: "Primo Levi, who likened himself to the Ancient Mariner, dies in Turin in the house of his birth."
- monthDay: "04-12"
  year: 1782
  text: "Metastasio dies in Vienna. His abandoned Dido has been set to music some fifty times."
- monthDay: "04-12"
  year: 1831
  text: "Soldiers marching in step bring down the Broughton suspension bridge, near Manchester."
- monthDay: "04-13"
  year: 1860
  text: "James Ensor is born in Ostend, where his mother’s shop sells shells and carnival masks."
- monthDay: "04-13"
  year: 1939
  text: "Seamus Heaney, who will write elegies for the bodies in the Danish bogs, is born at Mossbawn."
- monthDay: "04-14"
  year: 1894
  text: "A parlour on Broadway opens with ten Kinetoscopes, each showing moving figures to one person at a time."
- monthDay: "04-14"
  year: 1912
  text: "At twenty to midnight, in a flat calm with no moon, the Titanic touches ice."
- monthDay: "04-15"
  year: 1755
  text: "Johnson’s Dictionary is published. It defines a lexicographer as a harmless drudge."
- monthDay: "04-15"
  year: 1843
  text: "Henry James is born in New York. He will get the germ of The Turn of the Screw from an archbishop."
- monthDay: "04-16"
  year: 1828
  text: "Goya dies in Bordeaux. When the grave is opened, sixty years on, the head will be missing."
- monthDay: "04-16"
  year: 1871
  text: "J. M. Synge is born at Rathfarnham. He will learn dialogue through a chink in a Wicklow floor."
- monthDay: "04-17"
  year: 1897
  text: "Thornton Wilder, who will seat the dead of Our Town on ordinary chairs, is born in Wisconsin."
- monthDay: "04-17"
  year: 2014
  text: "Gabriel García Márquez dies on Maundy Thursday in Mexico City."
- monthDay: "04-18"
  year: 1763
  text: "Marie-Josephte Corriveau dies on the gallows at Quebec. Her body, hung in an iron cage, will pass into legend."
- monthDay: "04-18"
  year: 1857
  text: "Allan Kardec publishes The Spirits’ Book, in which the dead answer numbered questions."
- monthDay: "04-19"
  year: 1824
  text: "Byron dies of fever at Missolonghi, much bled by his doctors."
- monthDay: "04-19"
  year: 1989
  text: "Daphne du Maurier dies in Cornwall. The second Mrs de Winter still has no first name."
- monthDay: "04-20"
  year: 1840
  text: "Odilon Redon, who will draw an eye as a balloon and a spider with a smile, is born in Bordeaux."
- monthDay: "04-20"
  year: 1912
  text: "Bram Stoker dies in London, in a week when the newspapers are full of the Titanic."
- monthDay: "04-21"
  year: 1816
  text: "Charlotte Brontë is born at Thornton. Her first books will be about two inches high."
- monthDay: "04-21"
  year: 1934
  text: "The Daily Mail prints a surgeon’s photograph of the Loch Ness monster. It is built on a toy submarine."
- monthDay: "04-22"
  year: 1766
  text: "Germaine de Staël, who will introduce German Romanticism to the French, is born in Paris."
- monthDay: "04-22"
  year: 1873
  text: "Ellen Glasgow is born in Richmond. In “The Shadowy Third” a dead child leaves a skipping rope on the stairs."
- monthDay: "04-23"
  year: 1850
  text: "Wordsworth dies at Rydal Mount. His widow will find a title for The Prelude."
- monthDay: "04-23"
  year: 1889
  text: "Barbey d’Aurevilly, the dandy whose Les Diaboliques was seized by the police, dies in Paris."
- monthDay: "04-24"
  year: 1916
  text: "Shackleton and five men leave Elephant Island in a ship’s boat, decked with canvas and packing cases."
- monthDay: "04-24"
  year: 1947
  text: "Willa Cather dies in New York. In My Ántonia a bride is thrown from a sledge to the wolves."
- monthDay: "04-25"
  year: 1792
  text: "The guillotine is first used, on a highwayman named Pelletier. The crowd finds it too quick."
- monthDay: "04-25"
  year: 1873
  text: "Walter de la Mare is born at Charlton. He will spend eighteen years as a clerk to an oil company."
- monthDay: "04-26"
  year: 1803
  text: "Some three thousand stones fall on L’Aigle in Normandy, and science concedes that they can."
- monthDay: "04-26"
  year: 1914
  text: "Bernard Malamud, who will send a talking bird and a doubtful angel to New York tenements, is born in Brooklyn."
- monthDay: "04-27"
  year: 1759
  text: "Mary Wollstonecraft is born in Spitalfields. Her last novel will open in a madhouse."
- monthDay: "04-27"
  year: 1932
  text: "Hart Crane, who wrote an elegy for Melville, dies at sea north of Havana."
- monthDay: "04-28"
  year: 1789
  text: "The Bounty’s mutineers put Bligh and eighteen men into an open boat, with no chart."
- monthDay: "04-28"
  year: 1853
  text: "Ludwig Tieck dies in Berlin. In “Eckbert the Fair” the horror is that a guest knows the name of a dog."
- monthDay: "04-29"
  year: 1780
  text: "Charles Nodier, the librarian who will help to put a vampire on the Paris stage, is born in Besançon."
- monthDay: "04-29"
  year: 1908
  text: "Jack Williamson, author of the werewolf novel Darker Than You Think, is born in Arizona Territory."
- monthDay: "04-30"
  year: 1888
  text: "John Crowe Ransom, who will send Death courting as a gentleman in a dustcoat, is born in Tennessee."
- monthDay: "04-30"
  year: 1936
  text: "A. E. Housman dies in Cambridge. He knew true poetry by its making his skin bristle while he shaved."
