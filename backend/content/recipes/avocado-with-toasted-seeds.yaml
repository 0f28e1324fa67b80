title: Avocado with toasted seeds
mealType: snack
cuisine: Everyday
prepMinutes: 6
servings: 2
ingredients:
  avocado: 1
  sunflower seeds: 12 g
  pumpkin seeds: 10 g
  lime: 0.5
  chilli flakes: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Toast both kinds of seeds in a dry pan over a medium heat for 3 minutes, until they crackle. Toss with the chilli and salt.
  - Halve and stone the avocado and score the flesh in a criss-cross. Squeeze over the lime, fill the hollows with the warm seeds and eat from the skin with a spoon.
illustration: { layout: stuffed, blended: [] }
