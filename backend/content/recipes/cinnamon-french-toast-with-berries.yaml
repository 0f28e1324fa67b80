title: Cinnamon French toast with berries
mealType: breakfast
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  egg: 2
  semi-skimmed milk: 80 ml
  frozen mixed berries: 160 g
  0% Greek yogurt: 100 g
  rapeseed oil: 2 tsp
  ground cinnamon: 1 tsp
  vanilla extract: 1 tsp
steps:
  - Simmer the berries with a spoonful of water over a low heat for 5 minutes, until juicy.
  - Whisk the eggs, milk, cinnamon and vanilla in a shallow dish. Soak the bread for 30 seconds on each side.
  - Fry in the oil over a medium heat for 2–3 minutes a side, until golden and slightly puffed.
  - Cut into triangles and serve with the yogurt and warm berries.
illustration: { layout: toast, blended: [] }
