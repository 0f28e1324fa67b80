title: Molletes with pico de gallo
mealType: breakfast
cuisine: Mexican
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 3
  tinned pinto beans (drained): 180 g
  reduced-fat mozzarella: 50 g
  tomato: 2
  red onion: 0.25
  jalapeño: 1
  fresh coriander: 8 g
  lime: 0.5
  olive oil: 1 tsp
  ground cumin: 0.5 tsp
steps:
  - Finely dice the tomatoes, onion and jalapeño and mix with the chopped coriander and lime juice.
  - Fry the rinsed beans and cumin in the oil over a medium heat for 3 minutes, mashing in enough water to make a spread.
  - Toast the bread, spread with the beans and cover with the torn mozzarella. Grill on high for 3 minutes, until bubbling.
  - Halve and spoon the pico de gallo on top.
illustration: { layout: toast, blended: [tinned pinto beans (drained)] }
