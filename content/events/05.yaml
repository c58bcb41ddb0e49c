- monthDay: "05-01"
  year: 1803
  text: "James Clarence Mangan is born in Dublin. He will publish translations of poems that have no originals."
- monthDay: "05-01"
  year: 1851
  text: "The Great Exhibition opens. Among the inventions is a storm warning worked by twelve leeches."
- monthDay: "05-02"
  year: 1772
  text: "Novalis is born. A mining official, he will write Hymns to the Night for a fiancée dead at fifteen."
- monthDay: "05-02"
  year: 2015
  text: "Ruth Rendell dies. A Judgement in Stone gives the killer, the victims and the motive in its first sentence."
- monthDay: "05-03"
  year: 1763
  text: "George Psalmanazar, who passed as a Formosan and invented the alphabet to prove it, dies in London."
- monthDay: "05-03"
  year: 1932
  text: "Charles Fort dies in the Bronx, leaving shoeboxes of notes on falls of frogs and fish."
- monthDay: "05-04"
  year: 1924
  text: "E. Nesbit dies on Romney Marsh, where she had set two marble knights walking."
- monthDay: "05-04"
  year: 1973
  text: "Jane Bowles, author of one novel, Two Serious Ladies, dies in a clinic in Málaga."
- monthDay: "05-05"
  year: 1813
  text: "Søren Kierkegaard, whose surname means churchyard and whose subject will be dread, is born in Copenhagen."
- monthDay: "05-05"
  year: 1927
  text: "To the Lighthouse is published. Its central character is killed off in square brackets."
- monthDay: "05-06"
  year: 1757
  text: "The poet Christopher Smart, given to praying in the street, is admitted to St Luke’s Hospital for Lunatics."
- monthDay: "05-06"
  year: 1856
  text: "Sigmund Freud is born in Moravia. He will explain the uncanny by way of Hoffmann’s Sandman."
- monthDay: "05-07"
  year: 1840
  text: "Caspar David Friedrich, painter of people seen from behind, dies half forgotten in Dresden."
- monthDay: "05-07"
  year: 1940
  text: "Angela Carter is born in Eastbourne, and is soon removed to a grandmother’s house."
- monthDay: "05-08"
  year: 1880
  text: "Flaubert dies at Croisset. He claimed to have tasted the arsenic while writing Emma Bovary’s end."
- monthDay: "05-08"
  year: 1899
  text: "The Irish Literary Theatre opens with Yeats’s play about a countess who sells her soul in a famine."
- monthDay: "05-09"
  year: 1805
  text: "Schiller dies in Weimar, never having finished The Ghost-Seer, his most popular piece of fiction."
- monthDay: "05-09"
  year: 1860
  text: "J. M. Barrie is born in Kirriemuir. At six he will try to console his mother by impersonating his dead brother."
- monthDay: "05-10"
  year: 1849
  text: "A quarrel over two rival Macbeths ends with the militia firing on a crowd in Astor Place, New York."
- monthDay: "05-10"
  year: 1916
  text: "After eight hundred miles of the Southern Ocean, Shackleton lands on the wrong side of South Georgia."
- monthDay: "05-11"
  year: 1812
  text: "Spencer Perceval is shot in the lobby of the Commons. A Cornishman will claim to have dreamt it beforehand."
- monthDay: "05-11"
  year: 1942
  text: "Faulkner publishes Go Down, Moses, in which a family’s secret is read out of its account ledgers."
- monthDay: "05-12"
  year: 1828
  text: "Dante Gabriel Rossetti is born in London, a nephew of the author of The Vampyre."
- monthDay: "05-12"
  year: 1907
  text: "Huysmans, who went from Satanism to a Benedictine abbey in four novels, dies in Paris."
- monthDay: "05-13"
  year: 1840
  text: "Alphonse Daudet, who will keep a notebook of his own pain for a dozen years, is born in Nîmes."
- monthDay: "05-13"
  year: 1907
  text: "Daphne du Maurier is born in London. She will first see Menabilly, her Manderley, as a trespasser."
- monthDay: "05-14"
  year: 1878
  text: "A court in Salem, of all places, is asked to restrain a man from harming a woman by mesmerism."
- monthDay: "05-14"
  year: 1979
  text: "Jean Rhys, who gave the first Mrs Rochester her own side of the story, dies in Exeter."
- monthDay: "05-15"
  year: 1886
  text: "Emily Dickinson dies in Amherst. Her sister will find the poems, sewn into booklets."
- monthDay: "05-15"
  year: 2012
  text: "Carlos Fuentes dies. His Aura is told to “you”, who answer an advertisement and never leave the house."
- monthDay: "05-16"
  year: 1703
  text: "Charles Perrault dies in Paris. In his version nobody comes to save Red Riding Hood."
- monthDay: "05-16"
  year: 1898
  text: "Mizoguchi Kenji, whose Ugetsu will bring a potter home to a dead wife’s cooking, is born in Tokyo."
- monthDay: "05-17"
  year: 1863
  text: "Rosalía de Castro publishes Cantares gallegos, in a language that had been left for centuries to peasants."
- monthDay: "05-17"
  year: 1902
  text: "A gear wheel is noticed in a lump of bronze from the ancient wreck off Antikythera."
- monthDay: "05-18"
  year: 1911
  text: "Mahler dies in Vienna, having failed to get past his ninth symphony."
- monthDay: "05-18"
  year: 1944
  text: "W. G. Sebald, whose books will be full of uncaptioned photographs, is born in the Bavarian Alps."
- monthDay: "05-19"
  year: 1845
  text: "Franklin sails from Greenhithe with the Erebus, the Terror and three years’ provisions."
- monthDay: "05-19"
  year: 1864
  text: "Hawthorne dies in his sleep at a New Hampshire inn. A former President finds him."
- monthDay: "05-20"
  year: 1799
  text: "Balzac is born in Tours. He will make his name with a skin that shrinks at every wish."
- monthDay: "05-20"
  year: 1883
  text: "Krakatoa begins to smoke. A steamer excursion from Batavia will go out to look."
- monthDay: "05-21"
  year: 1790
  text: "Thomas Warton, who wrote The Pleasures of Melancholy in his teens, dies in Oxford as Poet Laureate."
- monthDay: "05-21"
  year: 1903
  text: "Manly Wade Wellman, whose Appalachian hero meets devils with a silver-strung guitar, is born in Angola."
- monthDay: "05-22"
  year: 1859
  text: "Arthur Conan Doyle is born in Edinburgh. He will invent Sherlock Holmes and believe in the Cottingley fairies."
- monthDay: "05-22"
  year: 1885
  text: "Victor Hugo dies, having asked for a pauper’s hearse. It will take him to the Panthéon."
- monthDay: "05-23"
  year: 1891
  text: "Pär Lagerkvist, who will narrate a novel as a court dwarf and poisoner, is born in Växjö."
- monthDay: "05-23"
  year: 1906
  text: "Ibsen dies in Kristiania. His reported last words, on hearing that he is better, are “On the contrary”."
- monthDay: "05-24"
  year: 1928
  text: "William Trevor, a sculptor before he is a writer, is born in Mitchelstown, County Cork."
- monthDay: "05-24"
  year: 2015
  text: "Tanith Lee, who made a vampire of Snow White in “Red as Blood”, dies in Sussex."
- monthDay: "05-25"
  year: 1848
  text: "Annette von Droste-Hülshoff, author of a murder tale that turns on a beech tree, dies in Meersburg castle."
- monthDay: "05-25"
  year: 1895
  text: "Oscar Wilde is given two years’ hard labour. Afterwards he will travel under the name of Melmoth."
- monthDay: "05-26"
  year: 1865
  text: "Robert W. Chambers is born in Brooklyn. After The King in Yellow he will grow rich on society romances."
- monthDay: "05-26"
  year: 1897
  text: "Dracula is published in yellow cloth at six shillings. Until lately its title was The Un-Dead."
- monthDay: "05-27"
  year: 1884
  text: "Max Brod, who will be told to burn Kafka’s papers, is born in Prague."
- monthDay: "05-27"
  year: 1894
  text: "Dashiell Hammett is born in Maryland. He will learn his prose writing reports for Pinkerton’s."
- monthDay: "05-28"
  year: 1849
  text: "Anne Brontë dies at Scarborough, the only one of the family not to be buried at Haworth."
- monthDay: "05-28"
  year: 1912
  text: "Patrick White, who will lose the explorer Voss in the Australian desert, is born in Knightsbridge."
- monthDay: "05-29"
  year: 1874
  text: "G. K. Chesterton is born in Kensington. The Man Who Was Thursday will be subtitled A Nightmare."
- monthDay: "05-29"
  year: 1913
  text: "The Rite of Spring, in which a girl dances herself to death, opens in Paris to uproar."
- monthDay: "05-30"
  year: 1778
  text: "Voltaire dies in Paris. To get him a Christian burial, the body is driven out of the city sitting up."
- monthDay: "05-30"
  year: 1815
  text: "The Arniston, sailing without a chronometer, turns north too soon and is wrecked near Cape Agulhas."
- monthDay: "05-31"
  year: 1773
  text: "Ludwig Tieck, who will coin a German word for being alone in a forest, is born in Berlin."
- monthDay: "05-31"
  year: 1819
  text: "Walt Whitman is born on Long Island. One of his most ardent letters will come from the young Bram Stoker."
