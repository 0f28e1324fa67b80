title: Pè byouk with golden onions
mealType: breakfast
cuisine: Burmese
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 320 g
  onion: 1
  cucumber: 0.5
  rapeseed oil: 4 tsp
  ground turmeric: 0.5 tsp
  green chilli: 1
  lime: 0.5
  salt: 0.125 tsp
steps:
  - Rinse the chickpeas and simmer, covered, with the salt and 150 ml water for 12 minutes, until very soft and nearly dry.
  - Meanwhile, slice the onion finely and fry in the oil over a medium heat for 12 minutes, until golden and frizzled. Stir in the turmeric.
  - Toss the chickpeas with the oil and half the onion, crushing them slightly.
  - Top with the remaining onion and sliced chilli, and serve with cucumber slices and lime.
illustration: { layout: grain_bowl, blended: [] }
