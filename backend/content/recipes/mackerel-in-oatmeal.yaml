title: Mackerel in oatmeal
mealType: breakfast
cuisine: Scottish
prepMinutes: 15
servings: 2
ingredients:
  mackerel fillet: 200 g
  porridge oats: 40 g
  apple: 0.5
  watercress: 60 g
  Dijon mustard: 2 tsp
  rapeseed oil: 2 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Chop the oats to a coarse meal and mix with the pepper on a plate.
  - Check the mackerel for bones, brush both sides with the mustard and press firmly into the oats.
  - Fry in the oil over a medium heat, flesh side first, for 3 minutes on each side, until crisp and opaque throughout.
  - Slice the apple thinly, toss with the watercress and lemon juice and serve beside the fish.
illustration: { layout: plate, blended: [] }
