title: Turkish breakfast plate
mealType: breakfast
cuisine: Turkish
prepMinutes: 15
servings: 2
ingredients:
  egg: 2
  tomato: 2
  cucumber: 0.5
  feta: 40 g
  black olives: 20 g
  walnuts: 20 g
  apricot: 2
  slice of wholemeal bread: 2
  olive oil: 1 tsp
  dried oregano: 0.5 tsp
steps:
  - Boil the eggs for 8 minutes, cool under the tap, then peel and halve them.
  - Cut the tomatoes into wedges and the cucumber into batons. Dress with the oil and oregano.
  - Slice the feta, halve and stone the apricots and warm the bread.
  - Arrange everything in separate little piles on plates with the olives and walnuts, and pick at it slowly.
illustration: { layout: snack_plate, blended: [] }
