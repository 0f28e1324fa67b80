title: Hazelnut biscotti
mealType: snack
cuisine: Italian
prepMinutes: 70
servings: 12
ingredients:
  wholemeal flour: 150 g
  hazelnuts: 90 g
  ground almonds: 50 g
  egg: 2
  soft brown sugar: 10 tsp
  orange: 0.5
  baking powder: 1 tsp
  vanilla extract: 1 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Whisk the eggs, sugar, vanilla and grated orange zest until foamy.
  - Stir in the flour, almonds, baking powder and roughly chopped hazelnuts, with a squeeze of orange juice to make a tacky dough.
  - Shape into a flat log on a lined tray and bake for 22 minutes. Cool for 10 minutes and lower the oven to 150 °C (130 °C fan).
  - Cut into 1 cm slices and bake for 20 minutes, turning once, until dry.
illustration: { layout: bars, blended: [wholemeal flour, ground almonds, egg] }
