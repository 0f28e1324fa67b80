title: Cottage cheese with melon and mint
mealType: breakfast
cuisine: American
prepMinutes: 12
servings: 2
ingredients:
  low-fat cottage cheese: 320 g
  melon: 300 g
  raspberries: 100 g
  sunflower seeds: 35 g
  fresh mint: 5 g
  lime: 0.5
steps:
  - Peel and deseed the melon and cut it into bite-sized cubes. Toss with the lime zest and juice and the shredded mint, and leave for 5 minutes.
  - Toast the sunflower seeds in a dry pan over a medium heat for 2 minutes, shaking often.
  - Spoon the cottage cheese into bowls and add the melon with its juices.
  - Scatter with the raspberries and warm seeds.
illustration: { layout: yogurt_bowl, blended: [low-fat cottage cheese] }
