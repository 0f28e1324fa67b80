title: Smoky tomato and lentil skillet
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  tinned green lentils (drained): 320 g
  tinned chopped tomatoes: 300 g
  jarred roasted red peppers (drained): 80 g
  shallot: 2
  avocado: 0.5
  olive oil: 2 tsp
  smoked paprika: 2 tsp
  balsamic vinegar: 1 tsp
  fresh parsley: 5 g
steps:
  - Slice the shallots and fry in the oil over a medium heat for 4 minutes. Stir in the paprika for 30 seconds.
  - Add the tomatoes and the peppers, torn into strips, and bubble for 6 minutes.
  - Stir in the rinsed lentils and vinegar and cook for 4 minutes, until thick and hot.
  - Top with diced avocado and chopped parsley and serve from the pan.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
