title: Baked apple with cinnamon
mealType: snack
cuisine: British
prepMinutes: 35
servings: 2
ingredients:
  apple: 1
  walnuts: 20 g
  raisins: 10 g
  low-fat Greek yogurt: 80 g
  butter: 5 g
  ground cinnamon: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Halve the apple from top to bottom, scoop out the core and sit it cut side up in a small dish.
  - Chop the walnuts and raisins, mash with the butter and cinnamon and pack into the hollows.
  - Add a splash of water, cover and bake for 20 minutes. Uncover for 8 minutes more, until the flesh is fluffy. Serve with the yogurt.
illustration: { layout: stuffed, blended: [] }
