- id: the-ice-palace
  title: "The Ice Palace"
  creator: Tarjei Vesaas
  year: 1963
  kind: book
  premium: false
  reason: >-
    Two girls of eleven spend one awkward evening together, during which one of them almost tells
    the other something. Next day, too shy to face her friend at school, she goes to look at a
    frozen waterfall and finds a way inside. Vesaas follows her from chamber to chamber in sentences
    a child could read, and at no point is she as frightened as we need her to be. The rest of the
    book belongs to the survivor, who decides that to recover would be disloyal. We never learn the
    secret. Years later one is still listening for it.

- id: the-spirit-of-the-beehive
  title: "The Spirit of the Beehive"
  creator: Víctor Erice
  year: 1973
  kind: film
  premium: false
  reason: >-
    A lorry brings *Frankenstein* to a Castilian village in 1940, and a child of six asks why the
    monster killed the girl and why they killed him. Her sister, who likes lying, says that he is
    not dead and can be called. So Ana goes out to an empty sheepfold and calls, and in due course
    there is a man in it. Made while Franco was alive, the film could not say what had silenced all
    its adults, and the prohibition became its style. Nothing else shows so exactly what a horror
    story is for, from the point of view of someone who needs one.

- id: the-hospice
  title: "The Hospice"
  creator: Robert Aickman
  year: 1975
  kind: story
  premium: false
  reason: >-
    Maybury, lost in the outer Midlands and low on petrol, stops at a place that offers food and
    accommodation. The dining room is very warm. The portions are enormous, and the staff are
    distressed when he cannot finish. He happens to notice that one of the other guests is attached
    by the ankle to a rail. Aickman’s discovery was that an Englishman will go along with almost
    anything sooner than make a scene, so that a nightmare can be built wholly out of embarrassment.
    Every explanation a reader tries accounts for about four-fifths of the facts. It comes back to
    mind in every overheated hotel.

- id: white-doors
  title: "White Doors"
  creator: Vilhelm Hammershøi
  year: 1905
  kind: painting
  premium: false
  reason: >-
    He painted his own flat in Copenhagen dozens of times, often with his wife in it, seen from
    behind. Here he has removed her, and the furniture too. What is left is some bare floor and
    doors standing open at different angles, leading through a dark passage to a little daylight a
    long way back. Nothing is wrong. But a door is only ever at a particular angle because of a
    hand, and the eye goes through the rooms after whoever it was, in order, and then returns and
    does it again. Anyone about to describe a sinister house should first count how little this
    uses.

- id: dark-was-the-night
  title: "Dark Was the Night, Cold Was the Ground"
  creator: Blind Willie Johnson
  year: 1927
  kind: music
  premium: false
  reason: >-
    The title is the first line of an English hymn about Gethsemane, which congregations in Texas
    sang very slowly, a leader giving out each line for the people to answer. Johnson, a street
    evangelist, recorded it in Dallas and left out the words. He hums and groans, and a slide on the
    guitar strings replies, so that one man is both preacher and church. There is hardly a beat. It
    lasts a little over three minutes and seems to be overheard, like someone awake in the next
    room. A copy was put aboard each Voyager spacecraft, to cover the subject of nightfall with
    nowhere to sleep.

- id: who-was-changed-and-who-was-dead
  title: "Who Was Changed and Who Was Dead"
  creator: Barbara Comyns
  year: 1954
  kind: book
  premium: false
  reason: >-
    It opens with ducks swimming in through the drawing-room windows. The flood goes down, and then
    the people of a Warwickshire village begin to go mad and kill themselves, while at the big house
    a monstrous grandmother worries about her meals. Comyns reports the butcher cutting his throat
    and the look of the garden afterwards in the same bright, interested voice, like a child telling
    you about a day out. She never signals which things are the terrible ones. The reader has to do
    all the flinching personally, and finds afterwards that more responsible novelists seem to be
    nudging.

- id: house-taken-over
  title: "House Taken Over"
  creator: Julio Cortázar
  year: 1946
  kind: story
  premium: false
  reason: >-
    A middle-aged brother and sister live in the family house in Buenos Aires; she knits, he reads
    French novels. One evening he hears a muffled noise in the far wing, bolts the connecting door,
    and tells her that they have taken the back part. She picks up her needles and says that they
    will have to live on this side. Neither asks who. The story is a few pages long and has been
    read as an allegory of nearly everything, without wearing out, because its real subject is how
    quickly one adjusts. They find that there is less dusting.

- id: day-of-wrath
  title: "Day of Wrath"
  creator: Carl Theodor Dreyer
  year: 1943
  kind: film
  premium: false
  reason: >-
    An old woman is hunted, tortured by conscientious clergymen and burned, while a boys’ choir
    sings what it has been rehearsing. So far this is a film about injustice, and we know where we
    stand. Then the pastor’s young wife learns that her own mother was thought to have the power of
    wishing people dead, and a look of interest crosses her face. Dreyer, working in occupied
    Denmark, moves the camera along the walls at a bearer’s pace. He never lets on whether
    witchcraft works. What stays is the sight of a person accepting the accusation because it is the
    only account of her desires on offer.

- id: der-doppelganger
  title: "Der Doppelgänger"
  creator: Franz Schubert
  year: 1828
  kind: music
  premium: false
  reason: >-
    A man stands at night outside the house where a woman used to live, and notices someone else
    there, staring up and wringing his hands. The moon shows him the face. Schubert set Heine’s
    twelve lines in the last months of his life, and the most fluent melodist in Europe gave them
    practically no tune. The piano repeats four hollow chords, low down, and the voice mutters round
    a single note until recognition forces it up into a shout. The ghost is the narrator’s own
    grief, still at its post years after he thought he had left. It takes about four minutes.

- id: the-wounded-angel
  title: "The Wounded Angel"
  creator: Hugo Simberg
  year: 1903
  kind: painting
  premium: false
  reason: >-
    Two boys in dark clothes carry an angel along a path by the water, on a pair of poles. She is
    about their age. There is a bandage round her head, a little blood on one wing, and some
    snowdrops in her hand. The place is an identifiable park in Helsinki, in the drab part of
    spring. Simberg first exhibited it with a dash in the catalogue where the title should be, and
    would not say what had happened. The boy at the back has turned to look straight at us,
    sullenly, and nobody has stood in front of him for long without feeling that they are about to
    be named.

- id: the-new-mother
  title: "The New Mother"
  creator: Lucy Clifford
  year: 1882
  kind: story
  premium: true
  reason: >-
    Two good children are told by a strange girl that she will show them something wonderful if they
    can manage to be naughty. Their mother warns them, in tears, that if they go on she will have to
    leave and send a new mother, with glass eyes and a wooden tail. Every reader knows that parents
    do not mean such things and that Victorian tales end in forgiveness. Clifford, who wrote this
    for her own nursery, simply keeps the promise. The sound of the tail being dragged across the
    cottage floor has been passed down among writers ever since, like a family illness.

- id: onibaba
  title: "Onibaba"
  creator: Kaneto Shindō
  year: 1964
  kind: film
  premium: true
  reason: >-
    In a sea of reeds higher than their heads, a woman and her daughter-in-law live by killing stray
    soldiers, selling the armour and dropping the bodies down a hole. When the girl starts slipping
    out at night to a neighbour, the older one, who cannot do the work alone, puts on a demon mask
    to frighten her home. Shindō took a Buddhist cautionary tale and removed the religion, leaving
    hunger, sex and wind. There is almost no set. The reeds do everything that corridors do in other
    films, and the supernatural, when at last it comes, seems merely one more consequence of being
    poor.

- id: the-tartar-steppe
  title: "The Tartar Steppe"
  creator: Dino Buzzati
  year: 1940
  kind: book
  premium: true
  reason: >-
    Lieutenant Drogo is posted to a fort on a frontier where nothing has ever happened, and arranges
    to leave in four months. He is free to go throughout. But there is a speck on the northern
    desert that might be moving, and it would be a pity to miss the war after waiting so long.
    Buzzati, who got the idea on the night desk of a Milan newspaper, lets whole decades drop
    between chapters without a sound. It has the castle, the spell and the prisoner of a Gothic
    romance, with no villain. People who read it at twenty admire it; those who reread it at forty
    sometimes resign.

- id: bluebeards-castle
  title: "Bluebeard’s Castle"
  creator: Béla Bartók
  year: 1918
  kind: music
  premium: true
  reason: >-
    There are two singers, seven doors and an hour. Judith has come of her own accord, having heard
    the rumours, and wants everything opened because she loves him; he begs her to love him without
    asking. Each room has its own orchestral colour, and in each she notices blood, always to the
    same small grinding semitone, which the listener soon begins to hear before she does. The fifth
    door lets in a blaze of C major, with organ, and it is plain that they should stop there. No
    other version makes the husband so pitiable, or so well understands that both of them are right.

- id: the-dog
  title: "The Dog"
  creator: Francisco Goya
  year: 1823
  kind: painting
  premium: true
  reason: >-
    Nearly all of it is a tall, stained, ochre emptiness. At the bottom a darker slope cuts across,
    and over the edge of that shows the head of a small dog, looking up and to the right. It may be
    sinking or only standing behind something. Goya painted it on the plaster of his own house, some
    time before he gave the place up in 1823, and left no title; old photographs hint that there was
    once more in the blank. Among the witches and cannibals of the other Black Paintings this is the
    one that people cannot bear, because the dog still thinks that someone is coming.

- id: the-palm-wine-drinkard
  title: "The Palm-Wine Drinkard"
  creator: Amos Tutuola
  year: 1952
  kind: book
  premium: true
  reason: >-
    The narrator’s tapster falls from a tree and dies, and since nobody else can keep up the supply
    he sets off for the town of the dead to fetch him. On the way he meets a beautiful gentleman
    who, going home from market, returns his hired limbs to their owners one at a time until he is a
    skull. Tutuola took Yoruba tales and told them in an English of his own, with exact times and
    prices: the hero sells his death for a stated sum and lends out his fear at monthly interest.
    That book-keeping is what makes the marvels stick. The dead, when found, walk backwards.

- id: they
  title: "They"
  creator: Rudyard Kipling
  year: 1904
  kind: story
  premium: true
  reason: >-
    A motorist loses his way in Sussex and comes upon an old house, a blind woman, and a number of
    children who are always just leaving the window or the end of the lawn. He goes back twice,
    hoping to make friends with them. Most readers understand before he does, and it makes no
    difference. Kipling’s daughter Josephine had died five years earlier, aged six, and he could not
    speak of her. The whole elaborate, over-furnished story exists to deliver one small private
    signal, given in the palm of the narrator’s hand, after which he knows that he must never come
    again.

- id: the-cremator
  title: "The Cremator"
  creator: Juraj Herz
  year: 1969
  kind: film
  premium: true
  reason: >-
    Mr Kopfrkingl neither drinks nor smokes, adores his family, and believes that his furnaces in
    Prague shorten the sufferings of the soul. He talks all the time, in a soft, continuous murmur,
    and tidies the hair of corpses and of his children with the same comb. It is the late 1930s, and
    an old comrade suggests that he may have a drop of German blood. Herz cuts so that a sentence
    begun in one room ends in another, and we have arrived before we agreed to go. There is no
    moment at which this man changes. He is only offered larger premises.

- id: eine-kleine-nachtmusik
  title: "Eine Kleine Nachtmusik"
  creator: Dorothea Tanning
  year: 1943
  kind: painting
  premium: true
  reason: >-
    On the red carpet of a hotel landing lies a sunflower as big as a cartwheel, somewhat torn, with
    its stems groping at the top stair. One girl faces it, her hair streaming straight upwards.
    Another, who may be a doll, leans against a door frame with her eyes shut and a petal in her
    hand. Of the numbered doors the farthest is ajar, on a furnace-coloured light. Tanning grew up
    on Gothic novels in small-town Illinois and knew to choose the moment after the event. The
    picture is quite small and very neatly done, and it is not at all clear that the children lost.

- id: lyke-wake-dirge
  title: "Dirge, from the Serenade for Tenor, Horn and Strings"
  creator: Benjamin Britten
  year: 1943
  kind: music
  premium: true
  reason: >-
    The words were sung over corpses in Yorkshire, and tell the soul what to expect: a moor of
    thorns, a bridge, a fire. If you ever gave anyone shoes, you may sit down and put them on.
    Britten has the tenor repeat one high, wailing tune for verse after verse without the least
    alteration, as if he were alone with the body. Underneath him the strings start a fugue that has
    nothing to do with him, and it gets closer, until the horn bursts in. Then it goes away, and he
    is still singing. It is the best demonstration in any art of what can be done by a narrator who
    does not react.

- id: the-wall
  title: "The Wall"
  creator: Marlen Haushofer
  year: 1963
  kind: book
  premium: true
  reason: >-
    A widow staying at a hunting lodge in the Austrian Alps walks down the road one morning and
    bumps her head on nothing. Beyond the invisible barrier a man is standing at a pump, and he does
    not move again. She spends very little time on the cause. There is a cow to be milked, and the
    book is her report, written on the backs of old calendars, of hay, potatoes and a diminishing
    number of matches. She mentions early which of the animals she is going to lose, so that every
    contented page is read in dread. The more lasting disturbance is her suspicion that she prefers
    this life.

- id: the-third-night
  title: "The Third Night"
  creator: Natsume Sōseki
  year: 1908
  kind: story
  premium: true
  reason: >-
    The third of *Ten Nights of Dreams* takes five minutes to read. A man is walking through rice
    fields at dusk with his six-year-old son on his back. The child has somehow gone blind, and
    speaks like an adult, and knows what they are about to pass before they reach it. The father
    thinks that he might leave him in the wood ahead. The child sniggers. It is built on an old
    folk-tale pattern, but Sōseki adds the sensation, which everyone has had asleep, of being just
    about to remember something. The last sentence concerns only a change in weight, and is felt in
    the shoulders.

- id: duvidha
  title: "Duvidha"
  creator: Mani Kaul
  year: 1973
  kind: film
  premium: true
  reason: >-
    A merchant’s son brings home his bride and leaves at once for five years on business. A ghost
    who saw her on the road takes his shape and moves in. Being honest, he tells her what he is, and
    she, who has never been consulted about anything, lets him stay. Kaul filmed Vijaydan Detha’s
    Rajasthani tale with next to no money, in white walls, red cloth and frames that sometimes stop
    altogether. It reverses the usual current of the impostor story: the haunting is the only
    tenderness in the house, and the horror comes with the restoration of order, which everyone
    celebrates.

- id: urn-burial
  title: "Urn Burial"
  creator: Thomas Browne
  year: 1658
  kind: book
  premium: true
  reason: >-
    Forty or fifty pots of burnt bone were dug up in a Norfolk field, and a local doctor wrote a
    pamphlet about them. He thought that they were Roman, and was wrong. For four chapters he goes
    through the funeral customs of all nations like a man turning out a drawer; in the fifth, having
    failed to discover who these people were, he takes up the general question of being forgotten,
    and English prose does something that it has not done since. Poe took an epigraph from it, and
    Borges and Sebald both put it into their books. Read it aloud, for the way a long Latin word is
    set down beside a short Saxon one.

- id: the-demon-lover
  title: "The Demon Lover"
  creator: Elizabeth Bowen
  year: 1941
  kind: story
  premium: true
  reason: >-
    Mrs Drover, a sensible woman of forty-four, calls at her shut-up London house during the Blitz
    to collect a few things, and finds on the hall table a letter with that day’s date. It reminds
    her of a promise made in 1916 to a soldier who was reported missing. She can recall the button
    of his uniform cutting into her palm, and cannot recall his face. Bowen gives her every
    reasonable thought, and lets her do the one prudent thing, which is to go for a taxi. The story
    lasts because of the house, with its cracks and its stale air, where one war has made an opening
    for the other.

- id: i-am-sitting-in-a-room
  title: "I Am Sitting in a Room"
  creator: Alvin Lucier
  year: 1969
  kind: music
  premium: true
  reason: >-
    A man with a slight stammer reads a paragraph explaining what he is about to do. He will play
    the recording back into the room, record that, play it back again, and go on until the
    resonances of the room have destroyed his speech. Then he does it. After a few rounds the voice
    has a ring to it; later it is a sort of glassy chiming, in which only the rhythm of the
    sentences, and of the stammer, can be made out. Lucier meant nothing sinister. It is none the
    less the one true recording of a person turning into a house, and there is no point at which you
    can say that he went.

- id: the-policemans-daughter
  title: "The Policeman’s Daughter"
  creator: Paula Rego
  year: 1987
  kind: painting
  premium: true
  reason: >-
    A young woman in a white dress sits by a window at night, polishing a jackboot. She has pushed
    her arm down inside it almost to the shoulder. The room is bare, the father is somewhere else,
    and a cat has stood up on its hind legs against the wall. Rego was a child in Salazar’s
    Portugal, and knew that a police state is kept going at home, by people doing small jobs
    properly. The girl’s lowered face might be dutiful or murderous, and the gesture is both a
    service and a violation. One keeps going back to check, as with a remark that may have been a
    threat.

- id: the-owl-service
  title: "The Owl Service"
  creator: Alan Garner
  year: 1967
  kind: book
  premium: true
  reason: >-
    There is a scratching in the loft of a Welsh holiday house, and it turns out to be coming from a
    stack of dinner plates. Their pattern can be read as flowers or as owls. Three adolescents,
    divided by class and a recent remarriage, find that they are acting out a story of adultery and
    murder from the Mabinogion, as someone in the valley does in every generation, while the village
    watches like people expecting weather. It was published for children. Garner cut nearly
    everything except the dialogue, and keeps the most powerful character, the mother, off the page
    entirely. The snobbery draws more blood than the claws.

- id: lazarus
  title: "Lazarus"
  creator: Leonid Andreyev
  year: 1906
  kind: story
  premium: true
  reason: >-
    His family dress him in bright clothes and give a party, and it is going well until someone asks
    what it was like. Lazarus does not answer. He is stouter than he was, and bluish about the
    fingers, the process having been stopped but not undone; and he looks at people, without any ill
    will, and afterwards they cannot see the point of things. A sculptor comes from Rome to try him,
    and at last the Emperor. Andreyev wrote a good deal of loud, bad symbolism, but here he had the
    sense to keep the secret. It permanently alters the eleventh chapter of John, in which, one now
    notices, the man says nothing.

- id: atlantics
  title: "Atlantics"
  creator: Mati Diop
  year: 2019
  kind: film
  premium: true
  reason: >-
    Some young labourers in Dakar, unpaid for months, take a boat for Spain without telling their
    girlfriends. The film stays on shore with the girls. After a while they fall ill with a fever,
    and at night they get up, walk barefoot across the city with white eyes, and sit down in the
    developer’s living room to ask for the wages. Diop shows no wreck. She just keeps cutting to the
    sea, in one light after another, until it is unbearable to look at. It restores to the ghost
    story its oldest motive, an unsettled account, and the dead have a second demand, which is that
    he dig their graves.
