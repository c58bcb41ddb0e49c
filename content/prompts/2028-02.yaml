- date: "2028-02-29"
  scene: house
  text: "A woman may propose today, and a man who refuses must pay a forfeit. She has come for the forfeit."
