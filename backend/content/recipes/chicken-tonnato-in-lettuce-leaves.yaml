title: Chicken tonnato in lettuce leaves
mealType: snack
cuisine: Italian
prepMinutes: 10
servings: 4
ingredients:
  Little Gem lettuce: 2
  cooked chicken breast: 150 g
  tinned tuna in spring water (drained): 60 g
  low-fat Greek yogurt: 80 g
  anchovy fillet: 2
  capers: 2 tsp
  olive oil: 2 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Blend the tuna, yogurt, anchovies, oil, lemon juice and half the capers until silky, thinning with a little water if needed.
  - Slice the chicken as thinly as you can and fold the slices into the separated lettuce leaves.
  - Spoon over the sauce and finish with the remaining capers and the pepper.
illustration:
  { layout: lettuce_cups, blended: [tinned tuna in spring water (drained), low-fat Greek yogurt] }
