title: Lemon ricotta hotcakes
mealType: breakfast
cuisine: Australian
prepMinutes: 20
servings: 2
ingredients:
  ricotta: 120 g
  wholemeal flour: 65 g
  egg: 2
  semi-skimmed milk: 70 ml
  blackberries: 150 g
  lemon: 1
  baking powder: 0.75 tsp
  rapeseed oil: 1 tsp
  honey: 1 tsp
steps:
  - Separate the eggs. Mix the yolks with the ricotta, milk and grated lemon zest, then stir in the flour and baking powder.
  - Whisk the whites to firm peaks and fold in.
  - Brush a large non-stick pan with the oil. Cook big spoonfuls over a medium-low heat for 3 minutes a side, until risen and golden.
  - Lightly crush the blackberries with the honey and a squeeze of lemon and spoon over.
illustration: { layout: pancakes, blended: [ricotta, wholemeal flour, egg, semi-skimmed milk] }
