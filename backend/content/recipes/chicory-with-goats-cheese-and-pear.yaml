title: Chicory with goat's cheese and pear
mealType: snack
cuisine: French
prepMinutes: 10
servings: 2
ingredients:
  head of chicory: 1
  pear: 1
  soft goat's cheese: 28 g
  walnuts: 15 g
  cider vinegar: 1 tsp
  fresh chives: 3 g
  black pepper: 0.125 tsp
steps:
  - Toast the walnuts in a dry pan over a medium heat for 3 minutes, then chop them.
  - Core and finely dice the pear and toss it with the vinegar. Separate the larger chicory leaves, then shred the heart and add it to the pear.
  - Spoon the mixture into the leaves, dot with the goat's cheese and finish with the walnuts, snipped chives and pepper.
illustration: { layout: lettuce_cups, blended: [] }
