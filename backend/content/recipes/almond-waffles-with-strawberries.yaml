title: Almond waffles with strawberries
mealType: breakfast
cuisine: American
prepMinutes: 25
servings: 2
ingredients:
  ground almonds: 50 g
  wholemeal flour: 45 g
  egg: 2
  semi-skimmed milk: 80 ml
  strawberries: 200 g
  skyr: 80 g
  baking powder: 1 tsp
  vanilla extract: 1 tsp
  rapeseed oil: 1 tsp
steps:
  - Heat a waffle iron. Separate the eggs and beat the yolks with the milk, vanilla, almonds, flour and baking powder.
  - Whisk the whites to soft peaks and fold them in gently.
  - Brush the iron with the oil and cook the batter in batches for 4 minutes, until the steam stops and the waffles are crisp.
  - Crush half the strawberries, slice the rest and spoon over the waffles with the skyr.
illustration: { layout: pancakes, blended: [ground almonds, wholemeal flour, egg, semi-skimmed milk] }
