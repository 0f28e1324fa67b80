title: Sea bass in acqua pazza
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 280 g
  cherry tomatoes: 350 g
  tinned butter beans (drained): 240 g
  dry white wine: 80 ml
  garlic clove: 3
  red chilli: 1
  fresh parsley: 15 g
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Warm the oil in a wide pan over a medium heat and fry the sliced garlic and chilli for 1 minute.
  - Add the halved tomatoes, wine, salt and 150 ml water. Simmer for 7 minutes, pressing the tomatoes to release their juice.
  - Stir in the beans and lay the fish on top, skin up. Cover and poach for 5 minutes until opaque.
  - Peel away the skin if you like, and serve in shallow bowls with the broth and chopped parsley.
illustration: { layout: stew, blended: [] }
