title: Mushroom and pinto breakfast tacos
mealType: breakfast
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  corn tortilla: 4
  chestnut mushrooms: 250 g
  tinned pinto beans (drained): 200 g
  avocado: 0.5
  radishes: 50 g
  garlic clove: 1
  rapeseed oil: 2 tsp
  chipotle paste: 2 tsp
  dried oregano: 0.5 tsp
  lime: 0.5
steps:
  - Quarter the mushrooms and fry in the oil over a high heat for 7 minutes, until well browned.
  - Add the crushed garlic, oregano, chipotle paste, rinsed beans and a splash of water. Cook for 3 minutes, until sticky.
  - Warm the tortillas in a dry pan for 20 seconds a side.
  - Fill with the mushrooms and beans, top with sliced avocado and radishes and squeeze the lime over.
illustration: { layout: tacos, blended: [] }
