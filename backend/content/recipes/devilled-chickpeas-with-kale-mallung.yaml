title: Devilled chickpeas with kale mallung
mealType: dinner
cuisine: Sri Lankan
prepMinutes: 25
servings: 2
ingredients:
  tinned chickpeas (drained): 380 g
  kale: 150 g
  red onion: 1
  tomato: 1
  garlic clove: 3
  chilli flakes: 1.5 tsp
  mustard seeds: 1 tsp
  curry leaf: 12
  ground turmeric: 0.25 tsp
  desiccated coconut: 12 g
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Slice the onion and garlic and chop the tomato. Strip the kale from its stalks and shred it as finely as you can.
  - Pop the mustard seeds and curry leaves in the oil over a medium-high heat. Add the onion and garlic and fry for 5 minutes.
  - Add the chickpeas, chilli flakes and tomato and toss for 7 minutes until red and catching at the edges.
  - In another pan, stir the kale, coconut, turmeric, salt and a splash of water over a medium heat for 4 minutes until just wilted. Serve side by side with the lime squeezed over.
illustration: { layout: stir_fry, blended: [] }
