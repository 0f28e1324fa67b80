title: Cabbage thoran with black-eyed beans
mealType: lunch
cuisine: Indian
prepMinutes: 18
servings: 2
ingredients:
  white cabbage: 350 g
  tinned black-eyed beans (drained): 300 g
  carrot: 1
  shallot: 2
  desiccated coconut: 14 g
  green chilli: 1
  curry leaf: 12
  mustard seeds: 1 tsp
  cumin seeds: 1 tsp
  ground turmeric: 0.5 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Moisten the coconut with 2 tbsp hot water. Finely chop the cabbage, shallots and chilli and grate the carrot.
  - Heat the oil over a medium-high heat and pop the mustard seeds. Add the cumin, curry leaves, shallots and chilli for 2 minutes.
  - Add the cabbage, carrot, turmeric and salt, cover and cook for 4 minutes.
  - Stir in the rinsed beans and coconut and fry uncovered for 3 minutes until dry, with the cabbage still a little crunchy.
illustration: { layout: stir_fry, blended: [] }
