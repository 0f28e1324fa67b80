title: Mushroom and lentil pâté
mealType: snack
cuisine: French
prepMinutes: 20
servings: 4
ingredients:
  chestnut mushrooms: 250 g
  tinned green lentils (drained): 160 g
  head of chicory: 2
  sunflower seeds: 30 g
  shallot: 2
  garlic clove: 1
  olive oil: 1 tbsp
  fresh thyme: 2 g
  balsamic vinegar: 2 tsp
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the mushrooms, shallots and garlic. Fry in the oil over a medium-high heat for 8 minutes, until brown and dry.
  - Add the sunflower seeds and thyme leaves and stir for 2 minutes. Splash in the vinegar and scrape the pan clean.
  - Blend with the lentils, salt and pepper until almost smooth. Pack into a dish and serve warm or cold with the chicory leaves.
illustration:
  { layout: dip, blended: [chestnut mushrooms, tinned green lentils (drained), sunflower seeds] }
