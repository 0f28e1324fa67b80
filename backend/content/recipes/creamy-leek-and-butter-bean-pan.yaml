title: Creamy leek and butter bean pan
mealType: dinner
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  tinned butter beans (drained): 340 g
  leek: 2
  spinach: 100 g
  light soft cheese: 60 g
  garlic clove: 2
  wholegrain mustard: 1 tsp
  fresh thyme: 3 g
  lemon: 0.5
  olive oil: 4 tsp
  black pepper: 0.5 tsp
steps:
  - Slice the leeks thinly and rinse. Cook in the oil with the thyme leaves, covered, over a medium heat for 8 minutes until soft.
  - Add the crushed garlic, beans and 150 ml water and simmer for 4 minutes, squashing a few beans.
  - Stir in the cheese and mustard until smooth, then wilt in the spinach.
  - Season with the pepper, lemon zest and a squeeze of juice and serve in warm bowls.
illustration: { layout: stew, blended: [light soft cheese] }
