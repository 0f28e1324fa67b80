title: Rolex chapati omelette
mealType: breakfast
cuisine: Ugandan
prepMinutes: 15
servings: 2
ingredients:
  wholemeal chapati: 2
  egg: 4
  white cabbage: 100 g
  tomato: 2
  red onion: 0.5
  green chilli: 1
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Shred the cabbage finely and chop the onion and chilli. Beat the eggs with the salt, onion, chilli and half the cabbage.
  - Heat some of the oil over a medium heat and spread one person's share to the size of a chapati. Cook for 2 minutes.
  - Press a chapati on top, flip the two together and warm for a minute. Repeat.
  - Add thinly sliced tomato and the raw cabbage and roll up tightly.
illustration: { layout: wrap, blended: [egg] }
