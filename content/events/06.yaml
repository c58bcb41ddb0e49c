- monthDay: "06-01"
  year: 1831
  text: "James Clark Ross reaches the north magnetic pole and finds nothing there to mark it."
- monthDay: "06-01"
  year: 1941
  text: "Hugh Walpole, author of Portrait of a Man with Red Hair, dies at his house above Derwentwater."
- monthDay: "06-02"
  year: 1840
  text: "Thomas Hardy is born at Higher Bockhampton and put aside as dead, until the nurse looks again."
- monthDay: "06-02"
  year: 1962
  text: "Vita Sackville-West dies at Sissinghurst, never reconciled to losing Knole for being a daughter."
- monthDay: "06-03"
  year: 1900
  text: "Mary Kingsley, who once owed her life in a spiked pit to a good thick skirt, dies nursing Boer prisoners."
- monthDay: "06-03"
  year: 1924
  text: "Franz Kafka dies in a sanatorium near Vienna, unable to eat, with “A Hunger Artist” in proof."
- monthDay: "06-04"
  year: 1798
  text: "Casanova, who once escaped through the roof of the Doge’s prison, dies a librarian in Bohemia."
- monthDay: "06-04"
  year: 1923
  text: "Elizabeth Jolley is born in Birmingham. In The Well two women put what their car has hit down the shaft."
- monthDay: "06-05"
  year: 1884
  text: "Ivy Compton-Burnett, in whose novels family crimes go unpunished over breakfast, is born in Pinner."
- monthDay: "06-05"
  year: 2012
  text: "Ray Bradbury dies in Los Angeles. At twelve he had been ordered by a carnival performer to live for ever."
- monthDay: "06-06"
  year: 1875
  text: "Thomas Mann is born in Lübeck. He will attend séances in Munich and put one in The Magic Mountain."
- monthDay: "06-06"
  year: 1923
  text: "V. C. Andrews, who will shut four children in an attic, is born in Portsmouth, Virginia."
- monthDay: "06-07"
  year: 1831
  text: "Amelia Edwards, Egyptologist and author of “The Phantom Coach”, is born in London."
- monthDay: "06-07"
  year: 1899
  text: "Elizabeth Bowen is born in Dublin, last heir to a house that she will live to see pulled down."
- monthDay: "06-08"
  year: 1889
  text: "Gerard Manley Hopkins dies of typhoid in Dublin. His poems will not be collected until 1918."
- monthDay: "06-08"
  year: 1949
  text: "Nineteen Eighty-Four is published. Orwell has typed the fair copy himself, ill, on Jura."
- monthDay: "06-09"
  year: 1870
  text: "Dickens dies at Gad’s Hill with Edwin Drood half written and no note of the solution."
- monthDay: "06-09"
  year: 1974
  text: "Miguel Ángel Asturias, who began by retelling the legends of Guatemala, dies in Madrid."
- monthDay: "06-10"
  year: 1886
  text: "Mount Tarawera erupts. Days earlier, a party on the lake reported a war canoe that nobody owned."
- monthDay: "06-10"
  year: 1949
  text: "Sigrid Undset, who ended Kristin Lavransdatter in the Black Death, dies at Lillehammer."
- monthDay: "06-11"
  year: 1899
  text: "Kawabata Yasunari is born in Osaka. In a late story a girl lends a man her arm for the night."
- monthDay: "06-11"
  year: 1936
  text: "The Surrealist exhibition opens in London. Before it closes, Dalí will nearly suffocate in a diving suit."
- monthDay: "06-12"
  year: 1802
  text: "Harriet Martineau, who will credit mesmerism with raising her from five years’ illness, is born in Norwich."
- monthDay: "06-12"
  year: 1892
  text: "Djuna Barnes, author of Nightwood, is born in a log cabin on Storm King Mountain."
- monthDay: "06-13"
  year: 1865
  text: "W. B. Yeats is born at Sandymount. His wife will take up automatic writing on their honeymoon."
- monthDay: "06-13"
  year: 1888
  text: "Fernando Pessoa is born in Lisbon. He will be several poets, and cast their horoscopes."
- monthDay: "06-14"
  year: 1837
  text: "Leopardi, who wrote a chorus for an anatomist’s mummies, dies in Naples during the cholera."
- monthDay: "06-14"
  year: 1986
  text: "Jorge Luis Borges dies in Geneva. His gravestone will carry a line of Old English."
- monthDay: "06-15"
  year: 1844
  text: "Thomas Campbell, who wrote that coming events cast their shadows before, dies at Boulogne."
- monthDay: "06-15"
  year: 1878
  text: "Eadweard Muybridge, lately acquitted of murder, photographs a horse with all four feet off the ground."
- monthDay: "06-16"
  year: 1904
  text: "Joyce walks out with Nora Barnacle. He will give the date to Ulysses, funeral and all."
- monthDay: "06-16"
  year: 1938
  text: "Joyce Carol Oates, who will bring Arnold Friend to a girl’s screen door, is born in Lockport, New York."
- monthDay: "06-17"
  year: 1898
  text: "Edward Burne-Jones dies, still at work after seventeen years on the sleep of Arthur in Avalon."
- monthDay: "06-17"
  year: 1939
  text: "France holds its last public guillotining, at Versailles. Someone films it from a window."
- monthDay: "06-18"
  year: 1902
  text: "Samuel Butler dies, leaving in a drawer the novel about his parents, The Way of All Flesh."
- monthDay: "06-18"
  year: 1982
  text: "Djuna Barnes dies at ninety, after four decades behind a door in Patchin Place."
- monthDay: "06-19"
  year: 1909
  text: "Dazai Osamu, author of No Longer Human, is born in a landowner’s mansion in the far north of Honshu."
- monthDay: "06-19"
  year: 1993
  text: "William Golding dies in Cornwall. His Pincher Martin did not even have time to kick off his seaboots."
- monthDay: "06-20"
  year: 1858
  text: "Charles Chesnutt is born. In his conjure tales an enslaved man, turned into a tree, is sawn up for a kitchen."
- monthDay: "06-20"
  year: 1893
  text: "A jury in New Bedford acquits Lizzie Borden. She will go on living in Fall River."
- monthDay: "06-21"
  year: 1839
  text: "Machado de Assis is born in Rio. His dead narrator will dedicate a book to the first worm that gnawed him."
- monthDay: "06-21"
  year: 1905
  text: "Jean-Paul Sartre is born in Paris. After one experiment with mescaline he will be followed about by crustaceans."
- monthDay: "06-22"
  year: 1783
  text: "A dry, sulphurous fog from the Laki eruption in Iceland reaches Le Havre."
- monthDay: "06-22"
  year: 1956
  text: "Walter de la Mare dies at Twickenham. Nobody has yet come down to the Traveller."
- monthDay: "06-23"
  year: 1868
  text: "Christopher Sholes patents a Type-Writer. Mina Harker will defeat Dracula with one of its descendants."
- monthDay: "06-23"
  year: 2013
  text: "Richard Matheson, who put a creature on the wing of an airliner, dies in California."
- monthDay: "06-24"
  year: 1842
  text: "Ambrose Bierce is born in Ohio, the tenth of thirteen children whose names all begin with A."
- monthDay: "06-24"
  year: 1909
  text: "Sarah Orne Jewett dies in Maine. Her Captain Littlepage tells of an Arctic town of fog-shaped men."
- monthDay: "06-25"
  year: 1822
  text: "E. T. A. Hoffmann dies in Berlin, paralysed and still dictating."
- monthDay: "06-25"
  year: 1903
  text: "Eric Blair, later George Orwell, is born at Motihari, where his father works for the Opium Department."
- monthDay: "06-26"
  year: 1817
  text: "Branwell Brontë is born. He will paint himself out of his portrait of his sisters, and slowly show through."
- monthDay: "06-26"
  year: 1948
  text: "The New Yorker prints Shirley Jackson’s “The Lottery”. Some readers write to ask where they can go and watch."
- monthDay: "06-27"
  year: 1850
  text: "Lafcadio Hearn is born on Lefkada, and named after it. He will end as Koizumi Yakumo."
- monthDay: "06-27"
  year: 1914
  text: "Robert Aickman is born in London, a grandson of the man who wrote The Beetle."
- monthDay: "06-28"
  year: 1841
  text: "Giselle opens in Paris, with a corps de ballet of dead brides who dance men to death."
- monthDay: "06-28"
  year: 1867
  text: "Luigi Pirandello is born in Sicily during a cholera outbreak, at a place called Chaos."
- monthDay: "06-29"
  year: 1798
  text: "Giacomo Leopardi is born at Recanati, where he will ruin his health in his father’s library."
- monthDay: "06-29"
  year: 1861
  text: "Elizabeth Barrett Browning dies in Florence. She believed in séances, and her husband did not."
- monthDay: "06-30"
  year: 1803
  text: "Thomas Lovell Beddoes, poet and anatomist, is born at Clifton to a doctor who experimented with laughing gas."
- monthDay: "06-30"
  year: 1860
  text: "Huxley and Bishop Wilberforce dispute man’s ancestry in Oxford’s new Gothic museum."
