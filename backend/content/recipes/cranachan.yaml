title: Cranachan
mealType: snack
cuisine: Scottish
prepMinutes: 15
servings: 2
ingredients:
  raspberries: 150 g
  0% Greek yogurt: 160 g
  half-fat crème fraîche: 40 g
  porridge oats: 20 g
  honey: 1 tsp
  vanilla extract: 0.5 tsp
steps:
  - Toast the oats in a dry pan over a medium heat for 4 minutes, stirring, until golden and fragrant. Cool on a plate.
  - Whisk the yogurt, crème fraîche, honey and vanilla, then fold in most of the oats. Crush half the raspberries with a fork.
  - Layer the crushed fruit and the oat mixture in glasses and top with the whole berries and remaining oats.
illustration: { layout: yogurt_bowl, blended: [0% Greek yogurt, half-fat crème fraîche] }
