title: Cumin carrots with coriander
mealType: snack
cuisine: Moroccan
prepMinutes: 15
servings: 2
ingredients:
  carrot: 4
  olive oil: 1 tbsp
  lemon: 0.5
  garlic clove: 1
  cumin seeds: 1 tsp
  paprika: 0.5 tsp
  fresh coriander: 10 g
  salt: 0.125 tsp
steps:
  - Slice the carrots into 1 cm rounds and boil for 6 minutes, until tender but still firm in the middle. Drain well.
  - In the same pan, warm the oil over a medium heat and sizzle the cumin seeds and crushed garlic for 1 minute.
  - Take off the heat and toss in the carrots, paprika, salt and lemon juice. Add the chopped coriander and eat warm or cold.
illustration: { layout: salad, blended: [] }
