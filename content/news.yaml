# An article is kept when its headline, summary or categories mention an
# `include` keyword and no `exclude` keyword. A keyword matches whole words and
# their plurals in -s or -es, whatever their case or accents.
include:
  # Forms
  - gothic
  - horror
  - weird fiction
  - weird tale
  - supernatural
  - uncanny
  - macabre
  - noir
  - penny dreadful
  - decadence
  - elegy
  # Folklore
  - folklore
  - folk tale
  - folktale
  - fairy
  - fairies
  - myth
  - mythology
  - ballad
  - superstition
  - ghost
  - haunted
  - haunting
  - phantom
  - spectre
  - specter
  - vampire
  - werewolf
  - werewolves
  - witch
  - witchcraft
  - monster
  - demon
  - devil
  - occult
  - alchemy
  - séance
  - spiritualism
  - yōkai
  - Halloween
  # Subjects
  - dread
  - nightmare
  - afterlife
  - underworld
  - mourning
  - burial
  - cemetery
  - cemeteries
  - graveyard
  - memento mori
  - plague
  - shipwreck
  - lighthouse
  # Craft
  - suspense
  - unreliable narrator
  - opening line
  - first sentence
  # Authors and books
  - Ann Radcliffe
  - Mary Shelley
  - Frankenstein
  - Poe
  - Hawthorne
  - Brontë
  - Wuthering Heights
  - Le Fanu
  - Bram Stoker
  - Dracula
  - Henry James
  - M. R. James
  - Lafcadio Hearn
  - Arthur Machen
  - Algernon Blackwood
  - Kafka
  - Lovecraft
  - du Maurier
  - Shirley Jackson
  - Flannery O’Connor
  - Juan Rulfo
  - Amos Tutuola
  - Robert Aickman
  - Angela Carter
  - Toni Morrison
  - Yoko Ogawa
  - Mariana Enríquez
  - Samanta Schweblin
exclude:
  - sponsored
  - giveaway
  - gift guide
  - Lit Hub Daily
  - Lit Hub Weekly
