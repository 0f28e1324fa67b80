title: Griddled pineapple with allspice
mealType: snack
cuisine: Jamaican
prepMinutes: 12
servings: 2
ingredients:
  pineapple: 280 g
  desiccated coconut: 6 g
  rapeseed oil: 1 tsp
  ground allspice: 0.25 tsp
  lime: 0.5
steps:
  - Toast the coconut in a dry pan over a medium heat for 1 minute, until golden, and tip it onto a saucer.
  - Cut the peeled, cored pineapple into long wedges. Mix the oil with the allspice and brush all over.
  - Cook on a hot griddle for 3 minutes a side, until caramelised in stripes. Squeeze over the lime and sprinkle with the coconut.
illustration: { layout: snack_plate, blended: [] }
