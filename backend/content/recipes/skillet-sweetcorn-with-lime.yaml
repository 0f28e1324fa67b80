title: Skillet sweetcorn with lime
mealType: snack
cuisine: Everyday
prepMinutes: 12
servings: 2
ingredients:
  frozen sweetcorn: 170 g
  pumpkin seeds: 20 g
  rapeseed oil: 1 tsp
  smoked paprika: 0.5 tsp
  garlic granules: 0.25 tsp
  lime: 0.5
  salt: 0.125 tsp
steps:
  - Thaw the sweetcorn in a sieve under warm water and dry it well in a tea towel.
  - Fry in the oil over a high heat for 4 minutes, until the kernels brown and start to jump. Add the pumpkin seeds and toss for 2 minutes.
  - Off the heat, stir in the paprika, garlic granules and salt, then add the grated lime zest and juice.
illustration: { layout: nibbles, blended: [] }
