title: Cabbage and carrot sambharo
mealType: snack
cuisine: Indian
prepMinutes: 15
servings: 2
ingredients:
  white cabbage: 220 g
  carrot: 1
  green chilli: 1
  rapeseed oil: 1 tbsp
  mustard seeds: 1 tsp
  curry leaf: 6
  ground turmeric: 0.25 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Finely shred the cabbage, cut the carrot into matchsticks and slit the chilli lengthways.
  - Heat the oil in a wok over a high heat. Add the mustard seeds and, when they pop, the curry leaves, chilli and turmeric.
  - Toss in the vegetables and salt and stir-fry for 2–3 minutes, so they are hot but still crunchy. Squeeze over the lemon.
illustration: { layout: stir_fry, blended: [] }
