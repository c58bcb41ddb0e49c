- monthDay: "09-01"
  year: 1854
  text: "Engelbert Humperdinck, who will make a Christmas treat of pushing a witch into an oven, is born at Siegburg."
- monthDay: "09-01"
  year: 1967
  text: "Siegfried Sassoon, who once saw corpses lying on the London pavements, dies in Wiltshire at eighty."
- monthDay: "09-02"
  year: 1894
  text: "Joseph Roth, who will mourn the Habsburg empire from a succession of hotels, is born in Brody."
- monthDay: "09-02"
  year: 1973
  text: "Tolkien dies in Bournemouth. His wife’s stone already says Lúthien, and Beren will be added."
- monthDay: "09-03"
  year: 1838
  text: "Frederick Douglass boards a train in Baltimore, dressed as a sailor, and escapes from slavery."
- monthDay: "09-03"
  year: 1849
  text: "Sarah Orne Jewett is born in Maine. She will learn its villages from her father’s doctor’s buggy."
- monthDay: "09-04"
  year: 1924
  text: "Joan Aiken, who will let wolves into England through a Channel tunnel, is born in Rye."
- monthDay: "09-04"
  year: 1989
  text: "Georges Simenon dies in Lausanne. A novel used to take him about eleven days."
- monthDay: "09-05"
  year: 1774
  text: "Caspar David Friedrich is born in Greifswald, on the Baltic, the son of a candle-maker."
- monthDay: "09-05"
  year: 1992
  text: "Fritz Leiber, whose “Smoke Ghost” is made of city soot and seen from a commuter train, dies in San Francisco."
- monthDay: "09-06"
  year: 1879
  text: "Max Schreck, who as Count Orlok will stay too long at a bedside and meet the sunrise, is born in Berlin."
- monthDay: "09-06"
  year: 1939
  text: "Arthur Rackham, who gave trees knuckles and faces, dies at Limpsfield."
- monthDay: "09-07"
  year: 1795
  text: "John Polidori is born in Soho. He will qualify in medicine at nineteen with a thesis on sleepwalking."
- monthDay: "09-07"
  year: 1962
  text: "Karen Blixen, the Isak Dinesen of Seven Gothic Tales, dies at Rungstedlund."
- monthDay: "09-08"
  year: 1863
  text: "W. W. Jacobs is born in London. A humorist by trade, he will be remembered for a monkey’s paw."
- monthDay: "09-08"
  year: 1873
  text: "Alfred Jarry, creator of Père Ubu, is born at Laval. His last request will be for a toothpick."
- monthDay: "09-09"
  year: 1778
  text: "Clemens Brentano is born by the Rhine. He will invent the Lorelei, and she will be taken for folklore."
- monthDay: "09-09"
  year: 1898
  text: "Mallarmé, who said that he learned English the better to read Poe, dies at Valvins."
- monthDay: "09-10"
  year: 1797
  text: "Mary Wollstonecraft dies of childbed fever. Her daughter will do her courting at the grave."
- monthDay: "09-10"
  year: 1886
  text: "H.D. is born in Pennsylvania. In wartime London she will take messages from dead airmen."
- monthDay: "09-11"
  year: 1826
  text: "William Morgan, who has promised to publish the Freemasons’ secrets, is arrested. He is about to vanish."
- monthDay: "09-11"
  year: 1885
  text: "D. H. Lawrence, who will read Poe’s tales as love stories, is born at Eastwood, a collier’s son."
- monthDay: "09-12"
  year: 1870
  text: "Fitz Hugh Ludlow, author of The Hasheesh Eater, dies in Geneva the day after turning thirty-four."
- monthDay: "09-12"
  year: 1907
  text: "Louis MacNeice, who will send Roland to the Dark Tower by wireless, is born in Belfast."
- monthDay: "09-13"
  year: 1876
  text: "Sherwood Anderson is born in Ohio. His first title for Winesburg will be The Book of the Grotesque."
- monthDay: "09-13"
  year: 1916
  text: "Roald Dahl is born in Llandaff. He will feed a murder weapon to the police."
- monthDay: "09-14"
  year: 1852
  text: "The Duke of Wellington, hero of the Brontë children’s games, dies at Walmer Castle."
- monthDay: "09-14"
  year: 1982
  text: "John Gardner, who retold Beowulf from the monster’s side, dies in Pennsylvania."
- monthDay: "09-15"
  year: 1890
  text: "Agatha Christie is born in Torquay. At thirty-six she will go missing for eleven days."
- monthDay: "09-15"
  year: 1914
  text: "Adolfo Bioy Casares, whose castaway falls in love with a recording, is born in Buenos Aires."
- monthDay: "09-16"
  year: 1880
  text: "Alfred Noyes, whose highwayman still comes riding on winter nights, is born in Wolverhampton."
- monthDay: "09-16"
  year: 1911
  text: "Edward Whymper dies at Chamonix. After the Matterhorn fall he had seen crosses standing in the fog."
- monthDay: "09-17"
  year: 1771
  text: "Johann August Apel is born in Leipzig. Tales from his Gespensterbuch will be read aloud at the Villa Diodati."
- monthDay: "09-17"
  year: 1954
  text: "Lord of the Flies is published, after a reader’s report that called it rubbish and dull."
- monthDay: "09-18"
  year: 1830
  text: "William Hazlitt, author of “On the Pleasure of Hating”, dies in a Soho lodging house."
- monthDay: "09-18"
  year: 1905
  text: "George MacDonald dies. In his Lilith a librarian is also a raven, and a sexton."
- monthDay: "09-19"
  year: 1911
  text: "William Golding is born in Cornwall. He will grow up in a house beside a Marlborough graveyard."
- monthDay: "09-19"
  year: 1985
  text: "Italo Calvino dies in Siena, with five of his six memos written."
- monthDay: "09-20"
  year: 1863
  text: "Jacob Grimm dies in Berlin, having brought the German dictionary as far as the word for fruit."
- monthDay: "09-20"
  year: 1902
  text: "Stevie Smith, who will regard Death as a servant who must come when called, is born in Hull."
- monthDay: "09-21"
  year: 1832
  text: "Walter Scott dies in the dining room at Abbotsford, within hearing of the Tweed."
- monthDay: "09-21"
  year: 1947
  text: "Stephen King is born in Portland, Maine. His wife will retrieve Carrie from the wastepaper basket."
- monthDay: "09-22"
  year: 1914
  text: "Alain-Fournier, author of one novel about a lost domain, dies in action. His body will be found in 1991."
- monthDay: "09-22"
  year: 1924
  text: "Charles Keeping, who will draw Grendel and the Highwayman for children, is born in Lambeth."
- monthDay: "09-23"
  year: 1889
  text: "Wilkie Collins dies in Wimpole Street, leaving his estate divided between two households."
- monthDay: "09-23"
  year: 1909
  text: "The Phantom of the Opera begins as a serial in Le Gaulois, insisting that the ghost really existed."
- monthDay: "09-24"
  year: 1848
  text: "Branwell Brontë dies at thirty-one. According to Charlotte, he never knew that his sisters had published."
- monthDay: "09-24"
  year: 1896
  text: "F. Scott Fitzgerald, who will set an oculist’s eyes over a valley of ashes, is born in St Paul."
- monthDay: "09-25"
  year: 1868
  text: "The frigate Alexander Nevsky is wrecked off Jutland with a son of the Tsar on board. Fishermen help them ashore."
- monthDay: "09-25"
  year: 1897
  text: "William Faulkner is born in Mississippi. Two of his novels will start out under the title Dark House."
- monthDay: "09-26"
  year: 1888
  text: "T. S. Eliot is born in St Louis. Bats in The Waste Land will crawl head downward, as Dracula does."
- monthDay: "09-26"
  year: 1904
  text: "Lafcadio Hearn dies in Tokyo, in the year of Kwaidan."
- monthDay: "09-27"
  year: 1854
  text: "The steamer Arctic sinks after a collision in fog. No woman or child is among the saved."
- monthDay: "09-27"
  year: 1906
  text: "Jim Thompson, who will let a murdering deputy tell his own story, is born in Oklahoma, a sheriff’s son."
- monthDay: "09-28"
  year: 1803
  text: "Prosper Mérimée is born. An inspector of monuments, he will warn against putting a ring on a statue’s finger."
- monthDay: "09-28"
  year: 1891
  text: "Herman Melville, a retired customs inspector, dies in New York with Billy Budd in manuscript."
- monthDay: "09-29"
  year: 1810
  text: "Elizabeth Gaskell, author of “The Old Nurse’s Story”, is born in Chelsea."
- monthDay: "09-29"
  year: 1902
  text: "Zola dies of fumes from his bedroom fire. The chimney may have been blocked on purpose."
- monthDay: "09-30"
  year: 1791
  text: "The Queen of the Night is first heard, in a suburban Vienna theatre. She is Mozart’s sister-in-law."
- monthDay: "09-30"
  year: 1924
  text: "Truman Capote is born in New Orleans, and will be left with elderly cousins in Alabama."
