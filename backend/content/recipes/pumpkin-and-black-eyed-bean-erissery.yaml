title: Pumpkin and black-eyed bean erissery
mealType: dinner
cuisine: Indian
prepMinutes: 30
servings: 2
ingredients:
  pumpkin: 500 g
  tinned black-eyed beans (drained): 360 g
  desiccated coconut: 16 g
  shallot: 3
  garlic clove: 2
  green chilli: 1
  cumin seeds: 1 tsp
  ground turmeric: 0.5 tsp
  mustard seeds: 1 tsp
  curry leaf: 12
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Peel and cube the pumpkin. Simmer, covered, with the turmeric, salt and 200 ml water for 12 minutes until soft, then crush lightly.
  - Grind two-thirds of the coconut with the garlic, chilli, cumin and a little hot water. Stir into the pumpkin with the beans and simmer for 6 minutes.
  - Slice the shallots. Pop the mustard seeds in the oil over a medium heat, add the shallots and curry leaves and fry for 4 minutes.
  - Add the remaining coconut, stir until reddish brown and spoon over the curry.
illustration: { layout: stew, blended: [pumpkin] }
