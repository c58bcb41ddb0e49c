- monthDay: "03-01"
  year: 1854
  text: "The philosopher Friedrich Beneke disappears in Berlin. Two years will pass before a canal gives him up."
- monthDay: "03-01"
  year: 1892
  text: "Akutagawa Ryūnosuke is born in Tokyo. In “In a Grove” even the dead man’s evidence cannot be trusted."
- monthDay: "03-02"
  year: 1930
  text: "D. H. Lawrence, who wrote of a house that whispers for more money, dies at Vence."
- monthDay: "03-02"
  year: 1943
  text: "Peter Straub is born in Milwaukee. Two of the old men in his Ghost Story are named Hawthorne and James."
- monthDay: "03-03"
  year: 1756
  text: "William Godwin is born at Wisbech. He will plot Caleb Williams backwards, beginning with the pursuit."
- monthDay: "03-03"
  year: 1875
  text: "Carmen, who reads her death in the cards, is first stabbed at the Opéra-Comique."
- monthDay: "03-04"
  year: 1876
  text: "Theodore Hardeen, Houdini’s younger brother and heir to his apparatus, is born in Budapest."
- monthDay: "03-04"
  year: 1914
  text: "Barbara Newhall Follett is born. She will publish a novel about a vanishing girl at twelve, and vanish at twenty-five."
- monthDay: "03-05"
  year: 1868
  text: "Boito’s Mefistofele opens at La Scala, runs past midnight and is howled down."
- monthDay: "03-05"
  year: 1966
  text: "Anna Akhmatova dies. Her Requiem had been kept for years in the memories of friends, the paper burnt."
- monthDay: "03-06"
  year: 1834
  text: "George du Maurier, inventor of Svengali and grandfather of Daphne, is born in Paris."
- monthDay: "03-06"
  year: 1927
  text: "Gabriel García Márquez is born in Aracataca, to be raised by a grandmother who reports ghosts with a straight face."
- monthDay: "03-07"
  year: 1785
  text: "Alessandro Manzoni is born in Milan, whose plague carts he will follow in The Betrothed."
- monthDay: "03-07"
  year: 1957
  text: "Wyndham Lewis dies blind in London, his sequence of novels about the afterlife unfinished."
- monthDay: "03-08"
  year: 1761
  text: "Jan Potocki is born. The hero of his Saragossa manuscript keeps waking under the same gallows."
- monthDay: "03-08"
  year: 1869
  text: "Berlioz, who ended a symphony with a beheading and a witches’ sabbath, dies in Paris."
- monthDay: "03-09"
  year: 1765
  text: "At Voltaire’s urging, judges clear Jean Calas of murder, three years after he was broken on the wheel."
- monthDay: "03-09"
  year: 1825
  text: "Anna Laetitia Barbauld, an early inquirer into why terror gives pleasure, dies at Stoke Newington."
- monthDay: "03-10"
  year: 1788
  text: "Joseph von Eichendorff, poet of forests at dusk, is born in a Silesian castle."
- monthDay: "03-10"
  year: 1940
  text: "Mikhail Bulgakov dies in Moscow. His novel of the Devil’s visit there will wait twenty-six years for print."
- monthDay: "03-11"
  year: 1851
  text: "Rigoletto opens in Venice. Verdi’s working title for it was The Curse."
- monthDay: "03-11"
  year: 1931
  text: "F. W. Murnau, director of Nosferatu, dies after a crash on the California coast road."
- monthDay: "03-12"
  year: 1863
  text: "Gabriele D’Annunzio is born in Pescara. He will end with the prow of a warship in his garden."
- monthDay: "03-12"
  year: 1991
  text: "William Heinesen, novelist of Faroese storms and sectaries, dies in Tórshavn at ninety-one."
- monthDay: "03-13"
  year: 1781
  text: "From a back garden in Bath, William Herschel sees Uranus and takes it for a comet."
- monthDay: "03-13"
  year: 1884
  text: "Hugh Walpole, who will write “The Tarn” and “The Silver Mask”, is born in Auckland."
- monthDay: "03-14"
  year: 1836
  text: "Isabella Beeton is born. The authority on running a Victorian house will be dead at twenty-eight."
- monthDay: "03-14"
  year: 1869
  text: "Algernon Blackwood is born at Shooter’s Hill. He will fail at dairy farming and hotel-keeping before he tries ghosts."
- monthDay: "03-15"
  year: 1937
  text: "H. P. Lovecraft dies in Providence, believing himself a failure."
- monthDay: "03-15"
  year: 1970
  text: "Tarjei Vesaas dies. In The Ice Palace a girl of eleven walks into a frozen waterfall."
- monthDay: "03-16"
  year: 1898
  text: "Aubrey Beardsley dies at Menton, aged twenty-five, having begged his publisher in vain to destroy the obscene drawings."
- monthDay: "03-16"
  year: 1940
  text: "Selma Lagerlöf dies at Mårbacka, the lost family house that her books had bought back."
- monthDay: "03-17"
  year: 1777
  text: "Patrick Brontë is born in a County Down cabin. He will outlive his wife and all six children."
- monthDay: "03-17"
  year: 1889
  text: "Harry Clarke, maker of church windows and illustrator of Poe, is born in Dublin."
- monthDay: "03-18"
  year: 1768
  text: "Laurence Sterne dies in Bond Street. The story goes that he is next recognised on an anatomist’s table."
- monthDay: "03-18"
  year: 1893
  text: "Wilfred Owen, whose “Strange Meeting” takes place between two dead men, is born at Oswestry."
- monthDay: "03-19"
  year: 1824
  text: "William Allingham is born in Ballyshannon. His fairies steal little Bridget for seven years."
- monthDay: "03-19"
  year: 1950
  text: "Edgar Rice Burroughs, who sold pencil sharpeners before he thought of Tarzan, dies in California."
- monthDay: "03-20"
  year: 1828
  text: "Henrik Ibsen is born at Skien. The Norwegian title of his Ghosts means those who walk again."
- monthDay: "03-20"
  year: 1852
  text: "Uncle Tom’s Cabin is published. Two women in it escape slavery by haunting their owner’s garret."
- monthDay: "03-21"
  year: 1843
  text: "Robert Southey dies at Keswick. In his “Three Bears” the intruder is an old woman."
- monthDay: "03-21"
  year: 2013
  text: "Chinua Achebe, who made readers look again at Heart of Darkness, dies in Boston."
- monthDay: "03-22"
  year: 1832
  text: "Goethe dies in his armchair at Weimar, having held back the second part of Faust until he was gone."
- monthDay: "03-22"
  year: 1910
  text: "Nicholas Monsarrat, who will name the sea as the villain of his best-known novel, is born in Liverpool."
- monthDay: "03-23"
  year: 1842
  text: "Stendhal dies after collapsing in a Paris street. His epitaph, in Italian, says that he was Milanese."
- monthDay: "03-23"
  year: 1887
  text: "Josef Čapek, the painter who will suggest the word robot to his brother, is born at Hronov."
- monthDay: "03-24"
  year: 1874
  text: "Erik Weisz is born in Budapest. As Houdini he will give his birthplace as Wisconsin."
- monthDay: "03-24"
  year: 1909
  text: "J. M. Synge dies in Dublin. In Riders to the Sea a drowned man is known by the stitches in his stocking."
- monthDay: "03-25"
  year: 1811
  text: "Oxford expels Shelley over a pamphlet called The Necessity of Atheism."
- monthDay: "03-25"
  year: 1925
  text: "Flannery O’Connor is born in Savannah. She will first be famous for a chicken that walks backwards."
- monthDay: "03-26"
  year: 1859
  text: "A. E. Housman, who will people Shropshire with dead lads, is born in Worcestershire."
- monthDay: "03-26"
  year: 1959
  text: "Raymond Chandler dies at La Jolla. He never did know who killed the chauffeur in The Big Sleep."
- monthDay: "03-27"
  year: 1923
  text: "Endō Shūsaku is born in Tokyo. The priest in his Silence will mistake groans for snoring."
- monthDay: "03-27"
  year: 2006
  text: "Stanisław Lem dies in Kraków. The ocean of his Solaris sends a man back his dead love."
- monthDay: "03-28"
  year: 1941
  text: "Virginia Woolf dies in Sussex, leaving Between the Acts finished and unrevised."
- monthDay: "03-28"
  year: 1943
  text: "Rachmaninoff, who set Poe’s “The Bells” and Böcklin’s Isle of the Dead, dies in Beverly Hills."
- monthDay: "03-29"
  year: 1902
  text: "Marcel Aymé is born. His clerk who can walk through walls ends up stuck inside one."
- monthDay: "03-29"
  year: 1948
  text: "Harry Price, who advertised Borley Rectory as the most haunted house in England, dies at Pulborough."
- monthDay: "03-30"
  year: 1746
  text: "Goya is born at Fuendetodos. Old and deaf, he will paint Saturn on the wall of his own house."
- monthDay: "03-30"
  year: 1844
  text: "Paul Verlaine, who will name the accursed poets and shoot one of them, is born in Metz."
- monthDay: "03-31"
  year: 1837
  text: "John Constable, who noted the hour and the wind on the backs of his cloud studies, dies in London."
- monthDay: "03-31"
  year: 1855
  text: "Charlotte Brontë dies at Haworth, nine months after marrying her father’s curate."
