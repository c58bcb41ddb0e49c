- id: dread
  kind: mood
  label: Dread
- id: grief
  kind: mood
  label: Grief
- id: guilt
  kind: mood
  label: Guilt
- id: unease
  kind: mood
  label: Unease
- id: longing
  kind: mood
  label: Longing
- id: suspicion
  kind: mood
  label: Suspicion
- id: obsession
  kind: mood
  label: Obsession
- id: cold-anger
  kind: mood
  label: Cold anger
- id: false-calm
  kind: mood
  label: False calm
- id: homesickness
  kind: mood
  label: Homesickness
- id: awe
  kind: mood
  label: Awe
- id: tenderness
  kind: mood
  label: Tenderness
- id: gallows-humour
  kind: mood
  label: Gallows humour
- id: shameful-relief
  kind: mood
  label: Shameful relief

- id: letter
  kind: form
  label: Letter
- id: diary-entry
  kind: form
  label: Diary entry
- id: confession
  kind: form
  label: Confession
- id: witness-statement
  kind: form
  label: Witness statement
- id: ships-log
  kind: form
  label: Ship’s log
- id: case-notes
  kind: form
  label: Case notes
- id: fireside-tale
  kind: form
  label: Fireside tale
- id: monologue
  kind: form
  label: Monologue
- id: obituary
  kind: form
  label: Obituary
- id: inventory
  kind: form
  label: Inventory
- id: sermon
  kind: form
  label: Sermon
- id: last-will
  kind: form
  label: Last will
- id: prose-poem
  kind: form
  label: Prose poem
- id: opening-page
  kind: form
  label: Opening page

- id: no-adverbs
  kind: constraint
  label: No adverbs
- id: no-similes
  kind: constraint
  label: No similes
- id: no-dialogue
  kind: constraint
  label: No dialogue
- id: dialogue-only
  kind: constraint
  label: Dialogue only
- id: never-name-the-fear
  kind: constraint
  label: Never name the fear
- id: nothing-seen
  kind: constraint
  label: Nothing seen
- id: one-room
  kind: constraint
  label: One room
- id: one-long-sentence
  kind: constraint
  label: One long sentence
- id: second-person
  kind: constraint
  label: Second person
- id: present-tense
  kind: constraint
  label: Present tense
- id: told-backwards
  kind: constraint
  label: Told backwards
- id: the-narrator-lies-once
  kind: constraint
  label: The narrator lies once
- id: broad-daylight
  kind: constraint
  label: Broad daylight
- id: under-300-words
  kind: constraint
  label: Under 300 words
