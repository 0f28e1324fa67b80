title: Green eggs with peas and dill
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  frozen peas: 200 g
  spinach: 150 g
  leek: 1
  fresh dill: 10 g
  olive oil: 2 tsp
  ground cumin: 0.5 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Slice the leek finely and soften in the oil with the cumin and salt over a medium heat for 5 minutes.
  - Add the peas, spinach and 4 tbsp water and cook for 3 minutes. Crush some of the peas and stir in half the chopped dill.
  - Make hollows, crack in the eggs, cover and cook gently for 5 minutes, until the whites are set.
  - Finish with the lemon zest, a squeeze of juice and the remaining dill.
illustration: { layout: skillet_eggs, blended: [spinach] }
