title: Oven pancake with raspberries
mealType: breakfast
cuisine: Finnish
prepMinutes: 55
servings: 4
ingredients:
  wholemeal flour: 140 g
  semi-skimmed milk: 500 ml
  egg: 4
  raspberries: 300 g
  butter: 15 g
  honey: 2 tsp
  ground cardamom: 1 tsp
  salt: 0.125 tsp
steps:
  - Whisk the flour, cardamom and salt with the milk, eggs and honey. Rest for 20 minutes while the oven heats to 220 °C (200 °C fan).
  - Line a roasting tin with baking paper and melt the butter in it in the oven.
  - Stir the batter, pour it in and dot with half the raspberries. Bake for 25 minutes, until billowing, brown in patches and set.
  - Let it settle for 5 minutes, cut into squares and add the remaining berries.
illustration: { layout: gratin, blended: [wholemeal flour, semi-skimmed milk, egg] }
