title: Denver omelette
mealType: breakfast
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  lean ham: 50 g
  green pepper: 1
  red pepper: 1
  onion: 0.5
  reduced-fat Cheddar: 30 g
  rapeseed oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Cut the peppers, onion and ham into small dice. Fry in the oil in a large non-stick pan over a medium-high heat for 6 minutes, until lightly browned.
  - Beat the eggs with the black pepper and pour them in. Cook for 3 minutes, lifting the edges so the liquid egg runs underneath.
  - Grate the cheese over, fold in half and cover for a minute to melt before dividing between plates.
illustration: { layout: omelette, blended: [egg] }
