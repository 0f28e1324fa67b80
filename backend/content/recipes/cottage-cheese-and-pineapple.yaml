title: Cottage cheese and pineapple
mealType: snack
cuisine: Everyday
prepMinutes: 5
servings: 2
ingredients:
  low-fat cottage cheese: 180 g
  pineapple: 160 g
  sunflower seeds: 12 g
  fresh mint: 2 g
  black pepper: 0.125 tsp
steps:
  - Toast the sunflower seeds in a dry pan over a medium heat for 2 minutes, until golden. Cut the peeled, cored pineapple into small chunks and toss with the shredded mint.
  - Divide the cottage cheese between bowls and top with the pineapple, seeds and pepper. Eat straight away, as fresh pineapple turns it bitter on standing.
illustration: { layout: yogurt_bowl, blended: [low-fat cottage cheese] }
