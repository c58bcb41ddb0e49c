- monthDay: "08-01"
  year: 1819
  text: "Herman Melville is born in Pearl Street, a few steps from the New York waterfront."
- monthDay: "08-01"
  year: 1916
  text: "Anne Hébert, whose Kamouraska drives a bloodstained sleigh across Quebec, is born."
- monthDay: "08-02"
  year: 1955
  text: "Wallace Stevens, insurance executive, who served ice cream at a wake in his best-known poem, dies in Hartford."
- monthDay: "08-02"
  year: 1976
  text: "Fritz Lang dies in Beverly Hills. The whistling of the murderer in M was not Peter Lorre’s."
- monthDay: "08-03"
  year: 1924
  text: "Joseph Conrad dies in Kent. His stone will quote Spenser on port after stormy seas; the speaker is Despair."
- monthDay: "08-03"
  year: 1964
  text: "Flannery O’Connor dies of lupus at thirty-nine, survived by her mother and her peacocks."
- monthDay: "08-04"
  year: 1792
  text: "Percy Shelley is born in Sussex. He will publish two Gothic novels before he is nineteen."
- monthDay: "08-04"
  year: 1875
  text: "Hans Christian Andersen dies near Copenhagen. He used to leave a note by his bed saying that he only seemed dead."
- monthDay: "08-05"
  year: 1850
  text: "Maupassant is born in Normandy. Swinburne, saved from drowning, will introduce him to a flayed hand."
- monthDay: "08-05"
  year: 1889
  text: "Conrad Aiken, author of “Silent Snow, Secret Snow”, is born in Savannah."
- monthDay: "08-06"
  year: 1809
  text: "Alfred Tennyson is born in a Lincolnshire rectory, to a family that speaks of its black blood."
- monthDay: "08-06"
  year: 1930
  text: "Judge Crater leaves a Manhattan chop house and is never seen again."
- monthDay: "08-07"
  year: 1941
  text: "Rabindranath Tagore, who lodged a tax collector in a palace of hungry stones, dies in Calcutta."
- monthDay: "08-07"
  year: 1995
  text: "Brigid Brophy, biographer of Beardsley and campaigner for paying authors for library loans, dies in Lincolnshire."
- monthDay: "08-08"
  year: 1884
  text: "Sara Teasdale, who will imagine spring not noticing that mankind has gone, is born in St Louis."
- monthDay: "08-08"
  year: 1965
  text: "Shirley Jackson dies during an afternoon nap in North Bennington, aged forty-eight."
- monthDay: "08-09"
  year: 1854
  text: "Walden is published. Thoreau hears in its screech owls the souls of the fallen."
- monthDay: "08-09"
  year: 1914
  text: "Tove Jansson is born in Helsinki. Where her Groke sits, the ground freezes."
- monthDay: "08-10"
  year: 1902
  text: "Curt Siodmak, who will make up much of the ancient lore of werewolves for Universal, is born in Dresden."
- monthDay: "08-10"
  year: 1948
  text: "Montague Summers, historian of the Gothic novel and believer in vampires, dies at Richmond."
- monthDay: "08-11"
  year: 1937
  text: "Edith Wharton dies near Paris. Her last finished story, “All Souls’”, is about a house with no sound in it."
- monthDay: "08-11"
  year: 1979
  text: "J. G. Farrell, who let the Majestic Hotel fill with cats, dies when a wave takes him from a rock in Bantry Bay."
- monthDay: "08-12"
  year: 1774
  text: "Robert Southey, who will bring a vampire into English verse with pages of footnotes, is born in Bristol."
- monthDay: "08-12"
  year: 1827
  text: "William Blake dies in two rooms off the Strand, reportedly singing."
- monthDay: "08-13"
  year: 1899
  text: "Alfred Hitchcock is born over a greengrocer’s in Leytonstone."
- monthDay: "08-13"
  year: 1946
  text: "H. G. Wells dies in London. He had called Doctor Moreau an exercise in youthful blasphemy."
- monthDay: "08-14"
  year: 1905
  text: "Simeon Solomon, once the Pre-Raphaelites’ prodigy, dies in St Giles’s workhouse."
- monthDay: "08-14"
  year: 1984
  text: "J. B. Priestley, whose Benighted became The Old Dark House, dies near Stratford."
- monthDay: "08-15"
  year: 1771
  text: "Walter Scott is born in Edinburgh. His first book will be a pair of German ghost ballads."
- monthDay: "08-15"
  year: 1785
  text: "Thomas De Quincey is born in Manchester. He will buy his first opium on a wet Sunday in Oxford Street."
- monthDay: "08-16"
  year: 1860
  text: "Jules Laforgue, poet of the moon and of provincial Sundays, is born in Montevideo."
- monthDay: "08-16"
  year: 1956
  text: "Bela Lugosi dies in Los Angeles. His family will bury him in the cape."
- monthDay: "08-17"
  year: 1930
  text: "Ted Hughes is born at Mytholmroyd, over the moor from Haworth."
- monthDay: "08-17"
  year: 1935
  text: "Charlotte Perkins Gilman dies in Pasadena. She said that she wrote “The Yellow Wallpaper” to save people from madness."
- monthDay: "08-18"
  year: 1783
  text: "A great fireball passes down the length of Britain, and is watched from the terrace at Windsor."
- monthDay: "08-18"
  year: 1850
  text: "Balzac dies five months after marrying the woman to whom he had been writing for eighteen years."
- monthDay: "08-19"
  year: 1839
  text: "France gives Daguerre’s process to the world. Its exposures are so long that the streets come out empty."
- monthDay: "08-19"
  year: 1900
  text: "Gilbert Ryle, the philosopher who will try to evict “the ghost in the machine”, is born in Brighton."
- monthDay: "08-20"
  year: 1890
  text: "H. P. Lovecraft is born in his grandfather’s house on Angell Street, Providence."
- monthDay: "08-20"
  year: 1897
  text: "Tarjei Vesaas is born in Telemark, the eldest son, on a farm that he will decline to inherit."
- monthDay: "08-21"
  year: 1838
  text: "Chamisso dies in Berlin. Like his shadowless hero, he had taken up botany."
- monthDay: "08-21"
  year: 1872
  text: "Aubrey Beardsley is born in Brighton. His tuberculosis will be diagnosed at seven."
- monthDay: "08-22"
  year: 1904
  text: "Kate Chopin, whose widow of an hour is killed by her husband’s coming home, dies in St Louis."
- monthDay: "08-22"
  year: 1920
  text: "Ray Bradbury is born in Waukegan, Illinois, a town with a ravine through it."
- monthDay: "08-23"
  year: 1849
  text: "W. E. Henley, the one-legged poet from whom Stevenson will take Long John Silver, is born in Gloucester."
- monthDay: "08-23"
  year: 1868
  text: "Edgar Lee Masters, who will let a whole Illinois graveyard speak, is born in Kansas."
- monthDay: "08-24"
  year: 1890
  text: "Jean Rhys is born in Dominica. She will be widely thought dead some years before her best-known book."
- monthDay: "08-24"
  year: 1899
  text: "Borges is born in Buenos Aires. He will be given the National Library and blindness at about the same time."
- monthDay: "08-25"
  year: 1835
  text: "The New York Sun begins reporting life on the moon. By the end of the week there are man-bats."
- monthDay: "08-25"
  year: 1984
  text: "Truman Capote, who made his name with a silver-haired child called Miriam, dies in Los Angeles."
- monthDay: "08-26"
  year: 1914
  text: "Julio Cortázar is born in occupied Brussels. One of his narrators will look too long at an axolotl."
- monthDay: "08-26"
  year: 1930
  text: "Lon Chaney dies of a throat haemorrhage, having made one talking picture."
- monthDay: "08-27"
  year: 1883
  text: "Krakatoa explodes. On Rodrigues, three thousand miles away, it is logged as distant gunfire."
- monthDay: "08-27"
  year: 1929
  text: "Ira Levin, who will give Rosemary such helpful neighbours, is born in New York."
- monthDay: "08-28"
  year: 1749
  text: "Goethe is born in Frankfurt on the stroke of noon, and is at first taken for dead."
- monthDay: "08-28"
  year: 1814
  text: "Sheridan Le Fanu is born in Dublin. He will blame a clergyman’s spectral monkey on green tea."
- monthDay: "08-29"
  year: 1862
  text: "Maurice Maeterlinck, in whose plays people sit and wait for death to cross the garden, is born in Ghent."
- monthDay: "08-29"
  year: 1930
  text: "The last thirty-six people of St Kilda are taken off, at their own request."
- monthDay: "08-30"
  year: 1797
  text: "Mary Godwin, later Shelley, is born in Somers Town. Her mother has eleven days to live."
- monthDay: "08-30"
  year: 2013
  text: "Seamus Heaney dies in Dublin. His last message to his wife is “Noli timere”, do not be afraid."
- monthDay: "08-31"
  year: 1867
  text: "Baudelaire dies in a Paris clinic, after more than a year without the use of words."
- monthDay: "08-31"
  year: 1888
  text: "Mary Ann Nichols, a locksmith’s daughter and mother of five, is found murdered in Buck’s Row, Whitechapel."
