title: Huevos rancheros
mealType: breakfast
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  egg: 2
  corn tortilla: 4
  tinned black beans (drained): 160 g
  tinned chopped tomatoes: 200 g
  onion: 0.5
  jalapeño: 1
  garlic clove: 1
  rapeseed oil: 2 tsp
  fresh coriander: 5 g
  salt: 0.125 tsp
steps:
  - Soften the chopped onion, jalapeño and garlic in half the oil over a medium heat for 4 minutes. Add the tomatoes and salt and simmer for 7 minutes.
  - Heat the rinsed beans with a splash of water for 3 minutes and mash.
  - Warm the tortillas in a dry frying pan, then fry the eggs in the remaining oil for 3 minutes, until the whites are set.
  - Overlap the tortillas on plates and top with the beans, eggs, sauce and coriander.
illustration: { layout: tacos, blended: [tinned chopped tomatoes] }
