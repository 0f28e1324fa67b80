title: Radishes and eggs with dukkah
mealType: snack
cuisine: Egyptian
prepMinutes: 15
servings: 2
ingredients:
  egg: 2
  radishes: 140 g
  hazelnuts: 15 g
  sesame seeds: 8 g
  cumin seeds: 0.5 tsp
  ground coriander: 1 tsp
  salt: 0.125 tsp
steps:
  - Boil the eggs for 8 minutes, then cool in cold water and peel.
  - Meanwhile, toast the hazelnuts in a dry pan over a medium heat for 3 minutes. Add the sesame and cumin seeds for 1 minute more. Pound with the coriander and salt to a coarse rubble.
  - Quarter the eggs, halve the radishes and press their cut sides into the dukkah as you eat.
illustration: { layout: snack_plate, blended: [] }
