title: Almond butter and raspberry toast
mealType: breakfast
cuisine: Everyday
prepMinutes: 5
servings: 2
ingredients:
  slice of wholemeal bread: 4
  almond butter: 45 g
  raspberries: 150 g
  chia seeds: 8 g
  ground cinnamon: 0.25 tsp
steps:
  - Crush two-thirds of the raspberries with the chia seeds, using a fork, and leave to thicken for a few minutes.
  - Toast the bread until well browned and spread with the almond butter while it is still hot.
  - Swirl the crushed berries over the top.
  - Tear the remaining raspberries in half, dot them over and dust with the cinnamon.
illustration: { layout: toast, blended: [almond butter] }
