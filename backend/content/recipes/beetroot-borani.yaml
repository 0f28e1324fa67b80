title: Beetroot borani
mealType: snack
cuisine: Persian
prepMinutes: 10
servings: 2
ingredients:
  cooked beetroot: 150 g
  low-fat Greek yogurt: 140 g
  cucumber: 0.5
  walnuts: 15 g
  garlic clove: 0.5
  dried mint: 1 tsp
  red wine vinegar: 1 tsp
  nigella seeds: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Coarsely grate the beetroot and crush the garlic with the salt.
  - Stir both into the yogurt with the vinegar and most of the mint, until it turns a deep, even pink.
  - Spread in a shallow bowl and scatter with the chopped walnuts, nigella seeds and remaining mint. Slice the cucumber on the slant and use it to scoop.
illustration: { layout: dip, blended: [cooked beetroot, low-fat Greek yogurt] }
