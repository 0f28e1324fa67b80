title: Watermelon with chilli and lime
mealType: snack
cuisine: Mexican
prepMinutes: 8
servings: 2
ingredients:
  watermelon: 360 g
  cucumber: 0.33
  pumpkin seeds: 20 g
  lime: 1
  chilli powder: 0.5 tsp
  fresh mint: 3 g
steps:
  - Toast the pumpkin seeds in a dry pan over a medium heat for 3 minutes, until they pop, then chop roughly.
  - Cut the watermelon flesh and the cucumber into thick fingers and lay them on a plate.
  - Finely grate the lime zest and mix with the chilli powder. Squeeze the juice over the fruit, then sprinkle with the chilli mixture, seeds and torn mint.
illustration: { layout: snack_plate, blended: [] }
