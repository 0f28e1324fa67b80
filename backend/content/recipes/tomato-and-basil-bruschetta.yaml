title: Tomato and basil bruschetta
mealType: snack
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  slice of wholemeal bread: 2
  tomato: 2
  fresh basil: 6 g
  garlic clove: 1
  olive oil: 2 tsp
  red wine vinegar: 0.5 tsp
  black pepper: 0.125 tsp
steps:
  - Dice the tomatoes and toss with the vinegar, pepper, torn basil and half the oil. Leave for 5 minutes.
  - Toast the bread on a hot griddle for 2 minutes a side, until crisp and striped. Rub with the cut garlic while hot.
  - Halve the slices, pile on the tomatoes and finish with the remaining oil.
illustration: { layout: toast, blended: [] }
