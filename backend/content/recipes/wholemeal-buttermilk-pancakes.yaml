title: Wholemeal buttermilk pancakes
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  wholemeal flour: 90 g
  buttermilk: 160 ml
  egg: 1
  blueberries: 100 g
  0% Greek yogurt: 100 g
  pecans: 15 g
  rapeseed oil: 2 tsp
  maple syrup: 2 tsp
  baking powder: 0.5 tsp
  bicarbonate of soda: 0.25 tsp
steps:
  - Whisk the flour, baking powder and bicarbonate of soda together. Beat the egg into the buttermilk and fold it in, leaving a few lumps. Rest for 5 minutes.
  - Brush a frying pan with the oil and set over a medium heat.
  - Cook small ladlefuls for 2 minutes, until the edges look dry, then turn and cook for 2 minutes more.
  - Stack with the yogurt, blueberries and broken pecans and trickle the syrup over.
illustration: { layout: pancakes, blended: [wholemeal flour, buttermilk, egg] }
