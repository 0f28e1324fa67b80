title: Liège green bean and bacon salad
mealType: lunch
cuisine: Belgian
prepMinutes: 20
servings: 2
ingredients:
  green beans: 350 g
  new potatoes: 360 g
  lean back bacon: 120 g
  shallot: 2
  fresh parsley: 10 g
  rapeseed oil: 5 tsp
  red wine vinegar: 2 tbsp
  Dijon mustard: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Quarter the potatoes and boil for 13 minutes, adding the trimmed beans after 6, until both are properly tender.
  - Meanwhile, dice the bacon and fry in the oil over a medium-high heat for 4 minutes. Add the chopped shallots for 2 minutes more.
  - Pour in the vinegar, scrape up the browned bits and stir in the mustard and pepper.
  - Drain the vegetables, turn them in the pan until coated and serve warm with the chopped parsley.
illustration: { layout: salad, blended: [] }
