title: Beetroot curry with parippu
mealType: dinner
cuisine: Sri Lankan
prepMinutes: 35
servings: 2
ingredients:
  beetroot: 350 g
  dried red lentils: 130 g
  light coconut milk: 120 ml
  red onion: 1
  garlic clove: 3
  green chilli: 1
  curry leaf: 12
  mustard seeds: 1 tsp
  curry powder: 2 tsp
  ground turmeric: 0.5 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Rinse the lentils and simmer with the turmeric and 400 ml water for 15 minutes. Add half the coconut milk and half the salt and cook for 5 more until soft.
  - Meanwhile, slice the onion, garlic and chilli. Pop the mustard seeds and curry leaves in the oil, then fry the sliced vegetables over a medium heat for 5 minutes. Stir half into the lentils.
  - Peel the beetroot, cut into matchsticks and add to the frying pan with the curry powder, remaining coconut milk and salt and 100 ml water.
  - Cover and simmer for 15 minutes until tender. Squeeze in the lime and serve beside the parippu.
illustration: { layout: stew, blended: [dried red lentils, light coconut milk] }
