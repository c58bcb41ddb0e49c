- monthDay: "07-01"
  year: 1804
  text: "George Sand, who will collect the night washerwomen and wolf-leaders of Berry, is born in Paris."
- monthDay: "07-01"
  year: 1892
  text: "James M. Cain is born in Annapolis. There will be no postman in his most famous book."
- monthDay: "07-02"
  year: 1977
  text: "Nabokov dies in Switzerland. In “The Vane Sisters” the dead sign the last paragraph in acrostic."
- monthDay: "07-02"
  year: 2010
  text: "Beryl Bainbridge, who kept a stuffed water buffalo in her hall, dies in London."
- monthDay: "07-03"
  year: 1860
  text: "Charlotte Perkins Gilman is born in Hartford. A specialist will tell her never to touch a pen again."
- monthDay: "07-03"
  year: 1883
  text: "Franz Kafka is born in Prague. He will forbid his publisher to draw the insect."
- monthDay: "07-04"
  year: 1804
  text: "Nathaniel Hawthorne is born in Salem, the great-great-grandson of a witch judge."
- monthDay: "07-04"
  year: 1855
  text: "Leaves of Grass appears in Brooklyn. It calls grass the beautiful uncut hair of graves."
- monthDay: "07-05"
  year: 1889
  text: "Jean Cocteau is born. He will light the Beast’s castle with candelabra held by living arms."
- monthDay: "07-05"
  year: 1908
  text: "Jonas Lie, who wrote of the drowned men that sail northern waters in half a boat, dies in Norway."
- monthDay: "07-06"
  year: 1893
  text: "Maupassant dies in Dr Blanche’s asylum at Passy, six years after “The Horla”."
- monthDay: "07-06"
  year: 1962
  text: "William Faulkner, who left one iron-grey hair on Miss Emily’s pillow, dies in Mississippi."
- monthDay: "07-07"
  year: 1860
  text: "Gustav Mahler is born in Bohemia. His first large work will concern a bone flute that names a murderer."
- monthDay: "07-07"
  year: 1930
  text: "Conan Doyle dies at Crowborough. A chair will be kept for him at the Albert Hall on Sunday."
- monthDay: "07-08"
  year: 1822
  text: "Shelley dies in a squall off Viareggio, with a volume of Keats doubled back in his pocket."
- monthDay: "07-08"
  year: 1879
  text: "The Jeannette leaves San Francisco to look for an open sea at the North Pole."
- monthDay: "07-09"
  year: 1764
  text: "Ann Radcliffe is born in Holborn, in the year of Otranto. She will never see Italy."
- monthDay: "07-09"
  year: 1775
  text: "Matthew Lewis is born in London. At twenty-one he will be the author of The Monk and a Member of Parliament."
- monthDay: "07-10"
  year: 1871
  text: "Marcel Proust is born at Auteuil, so weak that he is not expected to live."
- monthDay: "07-10"
  year: 1903
  text: "John Wyndham, who will put a whole village to sleep and wake its women pregnant, is born in Warwickshire."
- monthDay: "07-11"
  year: 1801
  text: "Jean-Louis Pons, who joined the Marseille observatory as its doorkeeper, finds the first of his many comets."
- monthDay: "07-11"
  year: 1960
  text: "To Kill a Mockingbird is published, with a shuttered house at its centre and gifts left in a tree."
- monthDay: "07-12"
  year: 1880
  text: "Tod Browning, who will go from carnival sideshows to directing Dracula and Freaks, is born in Louisville."
- monthDay: "07-12"
  year: 1892
  text: "Bruno Schulz is born in Drohobych, to a draper whom his stories will turn into a crab."
- monthDay: "07-13"
  year: 1793
  text: "John Clare is born at Helpston. He will walk home from an asylum to a sweetheart three years dead."
- monthDay: "07-13"
  year: 1934
  text: "Wole Soyinka is born in Abeokuta. His poem “Abiku” speaks for the child who keeps dying and returning."
- monthDay: "07-14"
  year: 1789
  text: "The Bastille is stormed and found to contain seven prisoners."
- monthDay: "07-14"
  year: 1817
  text: "Germaine de Staël dies in Paris. The summer before, Byron was crossing Lake Geneva to dine with her."
- monthDay: "07-15"
  year: 1834
  text: "The Spanish Inquisition is abolished. Poe will get one more tale out of it."
- monthDay: "07-15"
  year: 1919
  text: "Iris Murdoch, who will imprison a lady beside an Irish bog in The Unicorn, is born in Dublin."
- monthDay: "07-16"
  year: 1928
  text: "Anita Brookner, historian of Romantic art and novelist of silent flats, is born in Herne Hill."
- monthDay: "07-16"
  year: 1985
  text: "Heinrich Böll dies. His Dr Murke collects silences snipped from radio tape, and plays them at home."
- monthDay: "07-17"
  year: 1793
  text: "Charlotte Corday dies on the guillotine, four days after calling on Marat in his bath."
- monthDay: "07-17"
  year: 1935
  text: "George Russell, the Æ who painted the spirits he saw and organised creameries, dies in Bournemouth."
- monthDay: "07-18"
  year: 1817
  text: "Jane Austen dies in Winchester, with Northanger Abbey still unpublished."
- monthDay: "07-18"
  year: 1845
  text: "Tristan Corbière, poet of toads and drowned Breton sailors, is born near Morlaix."
- monthDay: "07-19"
  year: 1789
  text: "John Martin is born in Northumberland. Prints of his catastrophes will hang in the Brontës’ parsonage."
- monthDay: "07-19"
  year: 1819
  text: "Gottfried Keller is born in Zurich. His village Romeo and Juliet will drift to their end on a hay barge."
- monthDay: "07-20"
  year: 1933
  text: "Cormac McCarthy is born in Providence. His Judge Holden says that he will never die."
- monthDay: "07-20"
  year: 1945
  text: "Paul Valéry dies. They will take him home to Sète, to the graveyard by the sea of his own poem."
- monthDay: "07-21"
  year: 1796
  text: "Robert Burns dies in Dumfries at thirty-seven, frightened by a haberdasher’s bill."
- monthDay: "07-21"
  year: 1966
  text: "Sarah Waters, who will let a country doctor into Hundreds Hall, is born in Pembrokeshire."
- monthDay: "07-22"
  year: 1889
  text: "James Whale is born in Dudley. The director of Frankenstein will discover theatre in a German prison camp."
- monthDay: "07-22"
  year: 1932
  text: "J. Meade Falkner, arms manufacturer and author of The Lost Stradivarius, dies in Durham."
- monthDay: "07-23"
  year: 1888
  text: "Raymond Chandler is born in Chicago. He will get his Latin and Greek at Dulwich College."
- monthDay: "07-23"
  year: 2001
  text: "Eudora Welty, who objected strongly to being called Gothic, dies in Jackson, Mississippi."
- monthDay: "07-24"
  year: 1867
  text: "E. F. Benson is born. His father, an archbishop to be, will tell Henry James a story about two children."
- monthDay: "07-24"
  year: 1886
  text: "Tanizaki Jun’ichirō, who will write in praise of shadows and against electric light, is born in Tokyo."
- monthDay: "07-25"
  year: 1834
  text: "Coleridge dies at Highgate, in the house of a doctor with whom he has been staying for eighteen years."
- monthDay: "07-25"
  year: 1956
  text: "The Andrea Doria and the Stockholm, each watching the other on radar, collide in fog off Nantucket."
- monthDay: "07-26"
  year: 1882
  text: "Parsifal opens at Bayreuth, with a wound that will not close and a king who sings from his tomb."
- monthDay: "07-26"
  year: 1894
  text: "Aldous Huxley, historian of the possessed nuns of Loudun, is born at Godalming."
- monthDay: "07-27"
  year: 1824
  text: "The younger Dumas is born. His Lady of the Camellias will be exhumed so that her lover can see her again."
- monthDay: "07-27"
  year: 1910
  text: "Julien Gracq, who will begin with a Breton castle and go on to refuse the Goncourt, is born on the Loire."
- monthDay: "07-28"
  year: 1794
  text: "Robespierre goes to the guillotine with his broken jaw tied up in a bandage."
- monthDay: "07-28"
  year: 1965
  text: "Edogawa Ranpo, who hid a man inside an armchair, dies in Tokyo."
- monthDay: "07-29"
  year: 1878
  text: "Don Marquis is born. His dead poet returns as a cockroach and cannot work the shift key."
- monthDay: "07-29"
  year: 1909
  text: "Chester Himes, who will publish his first stories from the Ohio Penitentiary, is born in Missouri."
- monthDay: "07-30"
  year: 1771
  text: "Thomas Gray dies in Cambridge, and is to lie in the country churchyard at Stoke Poges."
- monthDay: "07-30"
  year: 1818
  text: "Emily Brontë is born, a curate’s fifth child. She will learn German from a book propped up by the kneading trough."
- monthDay: "07-31"
  year: 1917
  text: "Hedd Wyn dies at Pilckem Ridge. The bardic chair that he wins in September will be draped in black."
- monthDay: "07-31"
  year: 1944
  text: "Antoine de Saint-Exupéry takes off from Corsica and does not return."
