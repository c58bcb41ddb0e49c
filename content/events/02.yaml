- monthDay: "02-01"
  year: 1851
  text: "Mary Shelley dies in Chester Square. What she took to be her husband’s heart will be found in her desk."
- monthDay: "02-01"
  year: 1918
  text: "Muriel Spark is born in Edinburgh. In Memento Mori she will put Death on the telephone."
- monthDay: "02-02"
  year: 1882
  text: "James Joyce is born in Rathgar, at the first of his family’s many addresses."
- monthDay: "02-02"
  year: 1922
  text: "Two copies of Ulysses reach Paris on the Dijon express, in time for the author’s fortieth birthday."
- monthDay: "02-03"
  year: 1832
  text: "George Crabbe, the clergyman who wrote of Peter Grimes and his dead apprentices, dies at Trowbridge."
- monthDay: "02-03"
  year: 1889
  text: "Carl Dreyer is born in Copenhagen. In Vampyr he will film a funeral from inside the coffin."
- monthDay: "02-04"
  year: 1859
  text: "The steward of a monastery at Sinai unwraps a red cloth and shows Tischendorf a fourth-century Bible."
- monthDay: "02-04"
  year: 1995
  text: "Patricia Highsmith dies in Locarno, leaving Tom Ripley at large."
- monthDay: "02-05"
  year: 1807
  text: "HMS Blenheim and HMS Java are lost in a gale off Rodrigues. No trace of either is found."
- monthDay: "02-05"
  year: 1848
  text: "J.-K. Huysmans is born in Paris. He will write of jewelled tortoises and black masses while clerking at a ministry."
- monthDay: "02-06"
  year: 1778
  text: "Ugo Foscolo, whose greatest poem answers a law on the siting of cemeteries, is born on Zante."
- monthDay: "02-06"
  year: 1843
  text: "Frederic Myers, the psychical researcher who will coin the word telepathy, is born in Keswick."
- monthDay: "02-07"
  year: 1823
  text: "Ann Radcliffe dies in London. She has been so long silent that rumour had her already dead, or mad."
- monthDay: "02-07"
  year: 1873
  text: "Sheridan Le Fanu dies in Merrion Square, Dublin, the year after In a Glass Darkly."
- monthDay: "02-08"
  year: 1828
  text: "Jules Verne is born in Nantes. He will admire Poe’s Pym enough to write it a sequel."
- monthDay: "02-08"
  year: 1999
  text: "Iris Murdoch, who let a sea serpent into a Booker Prize winner, dies in Oxford."
- monthDay: "02-09"
  year: 1906
  text: "Paul Laurence Dunbar, who gave a lynching tree a voice in “The Haunted Oak”, dies in Dayton at thirty-three."
- monthDay: "02-09"
  year: 1913
  text: "A procession of slow meteors crosses the sky from Canada to beyond Bermuda, flying level and in file."
- monthDay: "02-10"
  year: 1775
  text: "Charles Lamb is born in the Inner Temple. A picture of the Witch of Endor will spoil his childhood nights."
- monthDay: "02-10"
  year: 1887
  text: "Ellen Wood dies. In East Lynne a mother, thought dead, comes back as her own children’s governess."
- monthDay: "02-11"
  year: 1862
  text: "Elizabeth Siddal dies. Rossetti will bury his poems with her, and seven years later want them back."
- monthDay: "02-11"
  year: 1963
  text: "Sylvia Plath dies in London, in a house where Yeats once lived, leaving Ariel in a black binder."
- monthDay: "02-12"
  year: 1777
  text: "Friedrich de la Motte Fouqué, whose Undine marries to obtain a soul, is born in Brandenburg."
- monthDay: "02-12"
  year: 1984
  text: "Julio Cortázar dies in Paris. His “House Taken Over” never says by what."
- monthDay: "02-13"
  year: 1903
  text: "Georges Simenon is born in Liège on a Friday. The birth is registered as the twelfth."
- monthDay: "02-13"
  year: 1952
  text: "Josephine Tey, whose detective tried Richard III from a hospital bed, dies in London."
- monthDay: "02-14"
  year: 1890
  text: "Nina Hamnett is born in Tenby. Aleister Crowley will sue over her memoirs, and lose."
- monthDay: "02-14"
  year: 1975
  text: "P. G. Wodehouse dies. In “Honeysuckle Cottage” a crime writer is haunted by his aunt’s prose style."
- monthDay: "02-15"
  year: 1781
  text: "Lessing dies in Brunswick, having argued that the ancients pictured Death as the twin of Sleep."
- monthDay: "02-15"
  year: 1998
  text: "Martha Gellhorn, who reached Normandy by locking herself in a hospital ship’s lavatory, dies in London."
- monthDay: "02-16"
  year: 1878
  text: "Pamela Colman Smith, who will draw the best-known tarot pack for a flat fee, is born in Pimlico."
- monthDay: "02-16"
  year: 1992
  text: "Angela Carter dies at fifty-one. In her Bluebeard it is the bride’s mother who rides to the rescue."
- monthDay: "02-17"
  year: 1836
  text: "Gustavo Adolfo Bécquer is born in Seville, where he will set a legend of a dead organist who plays on."
- monthDay: "02-17"
  year: 1903
  text: "Sadegh Hedayat, whose narrator in The Blind Owl writes for his own shadow, is born in Tehran."
- monthDay: "02-18"
  year: 1885
  text: "Huckleberry Finn, narrated by a boy who has faked his own murder, is published in America."
- monthDay: "02-18"
  year: 1931
  text: "Toni Morrison is born in Lorain, Ohio. Beloved will open on a house with a spiteful baby in it."
- monthDay: "02-19"
  year: 1837
  text: "Georg Büchner dies of typhus at twenty-three, leaving the scenes of Woyzeck in no certain order."
- monthDay: "02-19"
  year: 1917
  text: "Carson McCullers is born in Columbus, Georgia, a watchmaker’s daughter meant for the piano."
- monthDay: "02-20"
  year: 1926
  text: "Richard Matheson, who will make the last man on earth the vampires’ bogeyman, is born in New Jersey."
- monthDay: "02-20"
  year: 1936
  text: "Max Schreck of Nosferatu dies in Munich. The surname, which means fright, was his own."
- monthDay: "02-21"
  year: 1907
  text: "W. H. Auden is born in York. His first love will be abandoned lead mines."
- monthDay: "02-21"
  year: 1925
  text: "The first New Yorker is issued. It will in time give a home to the Addams family."
- monthDay: "02-22"
  year: 1925
  text: "Edward Gorey, who will dispose of twenty-six children in alphabetical order, is born in Chicago."
- monthDay: "02-22"
  year: 1973
  text: "Elizabeth Bowen dies in London. Her demon lover drove a taxi."
- monthDay: "02-23"
  year: 1821
  text: "Keats dies in a room above the Spanish Steps. The Roman authorities will burn the furniture."
- monthDay: "02-23"
  year: 1900
  text: "Ernest Dowson dies in Catford at thirty-two, leaving the phrase “gone with the wind” to another writer."
- monthDay: "02-24"
  year: 1786
  text: "Wilhelm Grimm is born. He is the brother who will turn the tales’ wicked mothers into stepmothers."
- monthDay: "02-24"
  year: 1809
  text: "Drury Lane theatre burns down, and Sheridan, who owns it, is ruined."
- monthDay: "02-25"
  year: 1852
  text: "Thomas Moore dies. Byron had trusted him with his memoirs, which ended in a publisher’s grate."
- monthDay: "02-25"
  year: 1914
  text: "John Tenniel, who drew the Jabberwock with the sight of one eye, dies at ninety-three."
- monthDay: "02-26"
  year: 1802
  text: "Victor Hugo is born in Besançon. In exile on Jersey he will take dictation from a table."
- monthDay: "02-26"
  year: 1981
  text: "Robert Aickman dies, a rescuer of English canals who called his own tales “strange stories”."
- monthDay: "02-27"
  year: 1807
  text: "Longfellow is born in Portland, Maine. Poe will accuse him of plagiarism at length, and get no reply."
- monthDay: "02-27"
  year: 1812
  text: "Byron makes his maiden speech in the Lords, against hanging men for breaking stocking frames."
- monthDay: "02-28"
  year: 1916
  text: "Henry James dies in Chelsea. In his last illness he has dictated letters as Napoleon."
- monthDay: "02-28"
  year: 1939
  text: "An editor of Webster’s dictionary notices that “dord” has no etymology. It is a ghost word."
- monthDay: "02-29"
  year: 1920
  text: "Howard Nemerov, poet and elder brother of Diane Arbus, is born in New York."
- monthDay: "02-29"
  year: 1940
  text: "E. F. Benson dies, author of “The Room in the Tower” and a tenant of Henry James’s old house at Rye."
