- monthDay: "12-01"
  year: 1947
  text: "Aleister Crowley, once billed as the wickedest man in the world, dies in a Hastings boarding house."
- monthDay: "12-01"
  year: 1987
  text: "James Baldwin, who whitened the windows of Giovanni’s room, dies at Saint-Paul-de-Vence."
- monthDay: "12-02"
  year: 1867
  text: "Dickens gives his first American reading, in Boston. He begins with Marley’s being dead."
- monthDay: "12-02"
  year: 1985
  text: "Philip Larkin dies in Hull, in the small hours that he had described in “Aubade”."
- monthDay: "12-03"
  year: 1857
  text: "Joseph Conrad is born at Berdychiv, a long way from any sea. English will be his third language."
- monthDay: "12-03"
  year: 1894
  text: "Stevenson dies in Samoa at forty-four. A path is cut up Mount Vaea for the coffin."
- monthDay: "12-04"
  year: 1872
  text: "The Mary Celeste is found under sail east of the Azores, with her cargo aboard and her boat gone."
- monthDay: "12-04"
  year: 1976
  text: "Benjamin Britten, who gave Peter Quint words to sing, dies at Aldeburgh."
- monthDay: "12-05"
  year: 1830
  text: "Christina Rossetti, who will stock the goblins’ market, is born in London."
- monthDay: "12-05"
  year: 1952
  text: "A five-day smog settles on London. It will get into Sadler’s Wells and stop La traviata."
- monthDay: "12-06"
  year: 1893
  text: "Sylvia Townsend Warner is born at Harrow. Her maiden aunt will move to the Chilterns and take up with the Devil."
- monthDay: "12-06"
  year: 1933
  text: "Judge Woolsey admits Ulysses to America, finding it somewhat emetic and nowhere aphrodisiac."
- monthDay: "12-07"
  year: 1873
  text: "Willa Cather, who will prize in fiction the presence of the thing not named, is born in Virginia."
- monthDay: "12-07"
  year: 1985
  text: "Robert Graves dies on Majorca, sixty-nine years after The Times first reported it."
- monthDay: "12-08"
  year: 1859
  text: "De Quincey dies in Edinburgh at seventy-four, after more than half a century of laudanum."
- monthDay: "12-08"
  year: 1865
  text: "Sibelius, who will set a swan on the river of the dead, is born at Hämeenlinna."
- monthDay: "12-09"
  year: 1916
  text: "Natsume Sōseki dies in Tokyo. In one of his ten dreams the child on a man’s back knows where it was killed."
- monthDay: "12-09"
  year: 1964
  text: "Edith Sitwell, who dressed like a Plantagenet tomb, dies in London."
- monthDay: "12-10"
  year: 1830
  text: "Emily Dickinson is born in Amherst. For fifteen years she will live beside the burying ground."
- monthDay: "12-10"
  year: 1951
  text: "Algernon Blackwood dies, famous at the last for telling ghost stories on television."
- monthDay: "12-11"
  year: 1803
  text: "Hector Berlioz is born. Sent to study medicine, he will leave the dissecting room by the window."
- monthDay: "12-11"
  year: 1916
  text: "Elena Garro, whose first novel is narrated by a town, is born in Puebla."
- monthDay: "12-12"
  year: 1821
  text: "Flaubert is born in the Rouen hospital. As a child he will climb a trellis to see his father dissecting."
- monthDay: "12-12"
  year: 1889
  text: "Robert Browning, who gave so many murderers the floor, dies in Venice on the day that his last book appears."
- monthDay: "12-13"
  year: 1784
  text: "Samuel Johnson, who once sat up to examine the Cock Lane ghost, dies in London."
- monthDay: "12-13"
  year: 1797
  text: "Heinrich Heine, from whom Wagner will take the Flying Dutchman, is born in Düsseldorf."
- monthDay: "12-14"
  year: 1916
  text: "Shirley Jackson is born in San Francisco. Her first dust jacket will call her a practising amateur witch."
- monthDay: "12-14"
  year: 2001
  text: "W. G. Sebald, who went looking for Sir Thomas Browne’s skull, dies near Norwich."
- monthDay: "12-15"
  year: 1947
  text: "Arthur Machen dies, never having persuaded the public that he made up the angels of Mons."
- monthDay: "12-15"
  year: 1962
  text: "Charles Laughton dies in Hollywood. The Night of the Hunter had failed, and he never directed another film."
- monthDay: "12-16"
  year: 1775
  text: "Jane Austen is born at Steventon. The seven “horrid novels” that she lists will all turn out to be real."
- monthDay: "12-16"
  year: 1859
  text: "Wilhelm Grimm dies in Berlin, having shared a roof with his brother nearly all his life."
- monthDay: "12-17"
  year: 1957
  text: "Dorothy L. Sayers, who once killed a man with church bells, dies with Dante’s Paradise part translated."
- monthDay: "12-17"
  year: 1967
  text: "Harold Holt, Prime Minister of Australia, walks into the surf at Cheviot Beach and is not seen again."
- monthDay: "12-18"
  year: 1803
  text: "Herder dies in Weimar. His version of a Danish ballad had turned an elf king into the Erlking."
- monthDay: "12-18"
  year: 1870
  text: "Hector Munro, later Saki, is born in Burma. He will be brought up by aunts, and take his revenge in print."
- monthDay: "12-19"
  year: 1848
  text: "Emily Brontë dies at about two in the afternoon, having at last agreed to see a doctor."
- monthDay: "12-19"
  year: 1851
  text: "Turner dies in Chelsea, where the neighbours know him as Mr Booth."
- monthDay: "12-20"
  year: 1838
  text: "Edwin Abbott, whose Flatlander is visited by a being from the third dimension, is born in Marylebone."
- monthDay: "12-20"
  year: 1911
  text: "Hortense Calisher, whose “Heartburn” concerns a creature lodged in the throat, is born in New York."
- monthDay: "12-21"
  year: 1879
  text: "A Doll’s House opens in Copenhagen. Its last line is a stage direction for a door."
- monthDay: "12-21"
  year: 1937
  text: "Disney’s Snow White opens in Los Angeles. The queen is spared the Grimms’ red-hot shoes."
- monthDay: "12-22"
  year: 1870
  text: "Bécquer dies in Madrid at thirty-four, on the day of a solar eclipse."
- monthDay: "12-22"
  year: 1989
  text: "Samuel Beckett dies in Paris. His late plays are largely for ghosts and voices."
- monthDay: "12-23"
  year: 1893
  text: "Hansel and Gretel opens in Weimar, with Richard Strauss conducting."
- monthDay: "12-23"
  year: 1984
  text: "Joan Lindsay, who said that watches stopped in her presence, dies in Victoria."
- monthDay: "12-24"
  year: 1754
  text: "George Crabbe is born at Aldeburgh, a town that the sea is taking street by street."
- monthDay: "12-24"
  year: 1910
  text: "Fritz Leiber is born to Shakespearean actors. In Conjure Wife all the faculty wives will be witches."
- monthDay: "12-25"
  year: 1771
  text: "Dorothy Wordsworth is born. Her journal will note the one red leaf that dances in “Christabel”."
- monthDay: "12-25"
  year: 1938
  text: "Karel Čapek, who gave the world robots, dies in Prague. The Gestapo will call for him in the spring."
- monthDay: "12-26"
  year: 1819
  text: "E. D. E. N. Southworth, whose heroine Capitola drops a bandit through a trapdoor, is born in Washington."
- monthDay: "12-26"
  year: 1904
  text: "Alejo Carpentier, who will find the marvellous real in Haiti, is born in Lausanne."
- monthDay: "12-27"
  year: 1834
  text: "Charles Lamb dies at Edmonton, after thirty-eight years of caring for the sister who killed their mother."
- monthDay: "12-27"
  year: 1999
  text: "Michael McDowell, author of Blackwater and collector of coffin plates and mourning hair, dies in Boston."
- monthDay: "12-28"
  year: 1888
  text: "F. W. Murnau is born in Bielefeld. A court will order every print of his Nosferatu destroyed."
- monthDay: "12-28"
  year: 1895
  text: "Röntgen reports a new kind of ray. He has already shown his wife the bones of her hand."
- monthDay: "12-29"
  year: 1894
  text: "Christina Rossetti, who asked for no sad songs, dies in Torrington Square."
- monthDay: "12-29"
  year: 1926
  text: "Rilke dies of leukaemia above Montreux, refusing to be told the name of his illness."
- monthDay: "12-30"
  year: 1819
  text: "Theodor Fontane is born. Effi Briest’s husband will use a ghost to keep her in order."
- monthDay: "12-30"
  year: 1865
  text: "Kipling is born in Bombay. At five he will be left in Southsea, in what he calls the House of Desolation."
- monthDay: "12-31"
  year: 1878
  text: "Horacio Quiroga, who will put something in a bride’s feather pillow, is born at Salto in Uruguay."
- monthDay: "12-31"
  year: 1879
  text: "Edison lights Menlo Park for the public with incandescent lamps, and the corners of rooms begin to go."
