title: Smoked paprika popcorn
mealType: snack
cuisine: American
prepMinutes: 8
servings: 2
ingredients:
  popcorn kernels: 45 g
  rapeseed oil: 1 tbsp
  smoked paprika: 1 tsp
  nutritional yeast: 2 tsp
  garlic granules: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Grind the paprika, nutritional yeast, garlic granules and salt to a fine dust in a mortar.
  - Heat two-thirds of the oil in a large pan over a medium-high heat. Add the kernels, cover and shake often for 3–4 minutes, until the pops are a few seconds apart.
  - Tip into a bowl, drizzle with the remaining oil and toss with the seasoning while hot.
illustration: { layout: nibbles, blended: [] }
