title: Refried bean and avocado torta
mealType: lunch
cuisine: Mexican
prepMinutes: 18
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned pinto beans (drained): 200 g
  avocado: 0.75
  tomato: 1
  red onion: 0.5
  jalapeño: 1
  garlic clove: 1
  feta: 20 g
  ground cumin: 1 tsp
  lime: 1
  rapeseed oil: 1 tsp
steps:
  - Slice the onion and jalapeño into rings and leave in the lime juice.
  - Fry the crushed garlic and cumin in the oil over a medium heat for 1 minute. Add the rinsed beans and 60 ml water and mash for 4 minutes until thick.
  - Toast the bread. Spread half with the hot beans and crumble on the feta, then crush the avocado on to the rest.
  - Fill with sliced tomato and the drained pickles, press together and halve.
illustration: { layout: sandwich, blended: [tinned pinto beans (drained), avocado] }
