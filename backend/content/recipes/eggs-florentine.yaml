title: Eggs Florentine
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  spinach: 250 g
  slice of wholemeal bread: 2
  low-fat Greek yogurt: 80 g
  butter: 8 g
  Dijon mustard: 1 tsp
  lemon: 0.25
  ground nutmeg: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Melt the butter in a wide pan and whisk it into the yogurt with the mustard, lemon juice and a spoonful of hot water.
  - Wilt the spinach in the same pan over a medium heat for 2 minutes. Press out the liquid and add the nutmeg.
  - Poach the eggs in barely simmering water for 3 minutes, until the whites are set. Toast the bread.
  - Stack the spinach and eggs on the toast, spoon over the sauce and add the pepper.
illustration: { layout: toast, blended: [low-fat Greek yogurt] }
