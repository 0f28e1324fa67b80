title: Courgette and Cheddar waffles
mealType: breakfast
cuisine: Everyday
prepMinutes: 30
servings: 2
ingredients:
  courgette: 1
  wholemeal flour: 80 g
  egg: 2
  reduced-fat Cheddar: 45 g
  semi-skimmed milk: 60 ml
  cherry tomatoes: 150 g
  fresh chives: 8 g
  baking powder: 0.75 tsp
  rapeseed oil: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Heat a waffle iron. Grate the courgette and wring it as dry as you can in a tea towel.
  - Whisk the eggs, milk, flour, baking powder and pepper. Fold in the courgette, grated cheese and half the snipped chives.
  - Brush the iron with the oil and cook in batches for 5–6 minutes, until deep golden and crisp.
  - Serve with the halved tomatoes, tossed with the remaining chives.
illustration: { layout: pancakes, blended: [wholemeal flour, egg, courgette, semi-skimmed milk] }
