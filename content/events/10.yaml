- monthDay: "10-01"
  year: 1861
  text: "Mrs Beeton’s Book of Household Management appears. It compares a mistress to the commander of an army."
- monthDay: "10-01"
  year: 1988
  text: "Sacheverell Sitwell, author of a study of poltergeists, dies at ninety."
- monthDay: "10-02"
  year: 1904
  text: "Graham Greene is born at Berkhamsted, where a green baize door will divide his home from his school."
- monthDay: "10-02"
  year: 1911
  text: "Jack Finney, who will grow replacements for a Californian town in seed pods, is born in Milwaukee."
- monthDay: "10-03"
  year: 1849
  text: "Poe is found delirious at a Baltimore tavern on election day, in clothes that do not seem to be his."
- monthDay: "10-03"
  year: 1957
  text: "A San Francisco judge, who also teaches Sunday school, rules that Howl is not obscene."
- monthDay: "10-04"
  year: 1720
  text: "Piranesi, architect of prisons that exist only on copper, is born near Venice."
- monthDay: "10-04"
  year: 1941
  text: "Anne Rice is born in New Orleans and christened Howard."
- monthDay: "10-05"
  year: 1924
  text: "José Donoso, author of The Obscene Bird of Night, is born in Santiago."
- monthDay: "10-05"
  year: 1952
  text: "Clive Barker is born in Liverpool. His Books of Blood will be written on a false medium’s skin."
- monthDay: "10-06"
  year: 1600
  text: "The earliest opera to survive is sung in Florence. It is about fetching Euridice back from the dead."
- monthDay: "10-06"
  year: 1979
  text: "Elizabeth Bishop, who made the Man-Moth out of a newspaper misprint, dies in Boston."
- monthDay: "10-07"
  year: 1849
  text: "Edgar Allan Poe dies in a Baltimore hospital at forty. No medical record survives."
- monthDay: "10-07"
  year: 1894
  text: "Oliver Wendell Holmes dies in Boston. He named anaesthesia, and wrote a novel about a girl who is part rattlesnake."
- monthDay: "10-08"
  year: 1754
  text: "Henry Fielding, novelist and Bow Street magistrate, dies in Lisbon, where he had gone for his health."
- monthDay: "10-08"
  year: 1963
  text: "Remedios Varo, who painted girls in a tower embroidering the surface of the earth, dies in Mexico City."
- monthDay: "10-09"
  year: 1835
  text: "Saint-Saëns is born in Paris. He will give Death a mistuned violin and the skeletons a xylophone."
- monthDay: "10-09"
  year: 1892
  text: "Ivo Andrić is born in Bosnia. His bridge on the Drina is said to have twins walled up in a pier."
- monthDay: "10-10"
  year: 1827
  text: "Ugo Foscolo, poet of tombs, dies in exile at Turnham Green. Italy will send for his bones in 1871."
- monthDay: "10-10"
  year: 1908
  text: "Mercè Rodoreda is born in Barcelona. In Death in Spring the villagers are buried inside trees."
- monthDay: "10-11"
  year: 1809
  text: "Meriwether Lewis dies of gunshot wounds at a lonely inn on the Natchez Trace. Accounts differ."
- monthDay: "10-11"
  year: 1963
  text: "Jean Cocteau, whose Death came and went through mirrors, dies at Milly-la-Forêt."
- monthDay: "10-12"
  year: 1773
  text: "A public hospital for the insane, the first in the American colonies, opens at Williamsburg."
- monthDay: "10-12"
  year: 1875
  text: "Aleister Crowley is born in Leamington Spa, to Plymouth Brethren with a brewing fortune."
- monthDay: "10-13"
  year: 1862
  text: "Mary Kingsley, who will go to West Africa for fish and religion, is born in Islington."
- monthDay: "10-13"
  year: 1905
  text: "Henry Irving, Bram Stoker’s employer for twenty-seven years, dies in the hall of a Bradford hotel."
- monthDay: "10-14"
  year: 1888
  text: "Katherine Mansfield is born in Wellington. Her garden party will have a dead carter at the bottom of the lane."
- monthDay: "10-14"
  year: 1926
  text: "Winnie-the-Pooh is published. Its hero tracks a growing number of Woozles round a spinney in the snow."
- monthDay: "10-15"
  year: 1923
  text: "Italo Calvino, who will retell two hundred Italian folk tales, is born in Cuba to a pair of botanists."
- monthDay: "10-15"
  year: 1987
  text: "Donald Wandrei, who helped to found Arkham House to get Lovecraft between hard covers, dies in St Paul."
- monthDay: "10-16"
  year: 1854
  text: "Oscar Wilde is born in Dublin. Both parents collect folklore, and Maturin was a great-uncle by marriage."
- monthDay: "10-16"
  year: 1869
  text: "Well-diggers at Cardiff, New York, strike a petrified giant, just where they were told to dig."
- monthDay: "10-17"
  year: 1813
  text: "Georg Büchner is born in Hesse. He will lecture on the cranial nerves of fish."
- monthDay: "10-17"
  year: 1934
  text: "Alan Garner, who will find owls in the pattern of a dinner service, is born in Cheshire."
- monthDay: "10-18"
  year: 1777
  text: "Heinrich von Kleist is born. His “Beggarwoman of Locarno” will destroy a castle in about three pages."
- monthDay: "10-18"
  year: 1851
  text: "Moby-Dick appears in London as The Whale, without its epilogue, so that nobody survives to tell it."
- monthDay: "10-19"
  year: 1784
  text: "Leigh Hunt is born. Jailed for libel, he will paper his cell with roses."
- monthDay: "10-19"
  year: 1936
  text: "Lu Xun dies in Shanghai. His madman read “eat people” between the lines of the histories."
- monthDay: "10-20"
  year: 1854
  text: "Arthur Rimbaud is born in Charleville. He will have had his season in hell by nineteen."
- monthDay: "10-20"
  year: 1882
  text: "Béla Blaskó is born at Lugos, from which he will take the name Lugosi."
- monthDay: "10-21"
  year: 1772
  text: "Coleridge is born at Ottery St Mary. His father will burn the Arabian Nights for frightening him."
- monthDay: "10-21"
  year: 1894
  text: "Hirai Tarō is born. His pen name, Edogawa Ranpo, is Edgar Allan Poe said in Japanese."
- monthDay: "10-22"
  year: 1910
  text: "Dr Crippen is convicted, on the evidence of a scar and a pyjama jacket."
- monthDay: "10-22"
  year: 1964
  text: "Sartre, who furnished hell in Second Empire style, turns down the Nobel Prize."
- monthDay: "10-23"
  year: 1844
  text: "Robert Bridges, who will keep Hopkins’s poems for nearly thirty years before printing them, is born at Walmer."
- monthDay: "10-23"
  year: 1872
  text: "Théophile Gautier dies at Neuilly. His vampire Clarimonde took only a few drops, with a pin."
- monthDay: "10-24"
  year: 1915
  text: "Marghanita Laski is born. Her heroine will doze on a Victorian chaise-longue and wake in another woman’s body."
- monthDay: "10-24"
  year: 1926
  text: "Houdini gives his last performance, in Detroit, with a high fever and acute appendicitis."
- monthDay: "10-25"
  year: 1902
  text: "Frank Norris dies at thirty-two. He left McTeague in Death Valley, handcuffed to a corpse."
- monthDay: "10-25"
  year: 1957
  text: "Edward Plunkett, Lord Dunsany, who invented his own gods and wrote with a quill, dies in Dublin."
- monthDay: "10-26"
  year: 1764
  text: "Hogarth dies in London. His last print shows Time himself expiring, with a broken scythe."
- monthDay: "10-26"
  year: 1859
  text: "The Royal Charter, almost home from the goldfields, breaks up on Anglesey. Dickens will come to see the graves."
- monthDay: "10-27"
  year: 1914
  text: "Dylan Thomas is born in Swansea. In Under Milk Wood the drowned will ask for news."
- monthDay: "10-27"
  year: 1932
  text: "Sylvia Plath is born in Boston, the daughter of an authority on bumblebees."
- monthDay: "10-28"
  year: 1806
  text: "Charlotte Smith, who published her sonnets from a debtors’ prison and showed Radcliffe the way, dies in Surrey."
- monthDay: "10-28"
  year: 1998
  text: "Ted Hughes, author of Crow and a practised hand at the Ouija board, dies in London."
- monthDay: "10-29"
  year: 1787
  text: "Don Giovanni opens in Prague. A statue is asked to supper, and comes."
- monthDay: "10-29"
  year: 1924
  text: "Frances Hodgson Burnett, who hid a crying boy in a house of a hundred rooms, dies on Long Island."
- monthDay: "10-30"
  year: 1842
  text: "Allan Cunningham, a stonemason who passed off his own ballads as ancient, dies in London."
- monthDay: "10-30"
  year: 1938
  text: "Orson Welles broadcasts The War of the Worlds as a series of interruptions to dance music."
- monthDay: "10-31"
  year: 1795
  text: "John Keats is born in London. He will dress wounds at Guy’s before he writes of the pot of basil."
- monthDay: "10-31"
  year: 1926
  text: "Houdini dies in Detroit. His wife will listen for their agreed message for ten years."
