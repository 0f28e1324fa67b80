title: Ranch dip with mangetout
mealType: snack
cuisine: American
prepMinutes: 10
servings: 2
ingredients:
  mangetout: 180 g
  low-fat Greek yogurt: 120 g
  buttermilk: 40 ml
  light mayonnaise: 1 tbsp
  fresh dill: 4 g
  fresh chives: 4 g
  garlic granules: 0.5 tsp
  cider vinegar: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Drop the mangetout into boiling water for 30 seconds, then chill in cold water and pat dry.
  - Whisk the yogurt, buttermilk, mayonnaise, vinegar, garlic granules and pepper until smooth.
  - Finely chop the dill and chives and stir them in. Leave for 5 minutes for the garlic to soften, then serve with the mangetout.
illustration: { layout: dip, blended: [low-fat Greek yogurt, buttermilk] }
