title: Saffron shrikhand
mealType: snack
cuisine: Indian
prepMinutes: 135
servings: 4
ingredients:
  low-fat Greek yogurt: 500 g
  pistachios: 20 g
  honey: 2.5 tsp
  semi-skimmed milk: 15 ml
  saffron: 0.25 tsp
  ground cardamom: 0.5 tsp
steps:
  - Spoon the yogurt into a sieve lined with muslin and leave to drain in the fridge for 2 hours, until very thick.
  - Warm the milk, crumble in the saffron and steep for 10 minutes.
  - Whisk the yogurt with the saffron milk, honey and cardamom until glossy and golden. Spoon into small bowls and top with the slivered pistachios.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt, saffron] }
