title: Leek and Cheddar omelette
mealType: breakfast
cuisine: Welsh
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  leek: 2
  reduced-fat Cheddar: 35 g
  slice of wholemeal bread: 2
  rapeseed oil: 2 tsp
  wholegrain mustard: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the leeks finely and rinse well. Cook in the oil with a splash of water in a covered non-stick pan over a medium-low heat for 8 minutes, until silky.
  - Beat the eggs with the mustard and pepper. Raise the heat, pour them over the leeks and draw in the edges for 2 minutes, until nearly set.
  - Crumble on the cheese, fold over and leave for a minute to melt.
  - Cut into portions and serve with the toasted bread.
illustration: { layout: omelette, blended: [egg] }
