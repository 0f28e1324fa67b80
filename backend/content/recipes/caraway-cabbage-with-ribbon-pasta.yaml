title: Caraway cabbage with ribbon pasta
mealType: lunch
cuisine: Austrian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat lasagne sheets: 110 g
  white cabbage: 400 g
  onion: 1
  quark: 120 g
  caraway seeds: 2 tsp
  cider vinegar: 2 tsp
  rapeseed oil: 5 tsp
  salt: 0.25 tsp
  black pepper: 0.75 tsp
steps:
  - Shred the cabbage and onion finely. Fry in the oil with the caraway and salt in your widest pan over a medium-high heat for 14 minutes, stirring, until golden brown and sweet.
  - Meanwhile, boil the lasagne sheets for 9 minutes, stirring so they do not stick. Drain and slice into wide ribbons.
  - Toss the pasta through the cabbage with the vinegar, pepper and a splash of water.
  - Top each bowl with a spoonful of cold quark.
illustration: { layout: noodles, blended: [] }
