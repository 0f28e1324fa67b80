title: Galette complète
mealType: breakfast
cuisine: French
prepMinutes: 50
servings: 2
ingredients:
  buckwheat flour: 80 g
  egg: 2
  lean ham: 60 g
  Gruyère: 30 g
  mixed salad leaves: 60 g
  rapeseed oil: 2 tsp
  cider vinegar: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Beat the flour with 190 ml cold water for 2 minutes, until smooth and thin. Rest for 30 minutes.
  - Oil a large non-stick pan over a medium-high heat, swirl in one person's share of batter and cook for 2 minutes.
  - Lower the heat. Add a share of the ham and grated Gruyère, crack an egg in the centre and fold in the edges. Cover for 3 minutes, until the white sets. Repeat.
  - Sprinkle with pepper and serve with the leaves, tossed in the vinegar.
illustration: { layout: flatbread, blended: [buckwheat flour] }
