title: Lecsó with butter beans
mealType: breakfast
cuisine: Hungarian
prepMinutes: 35
servings: 2
ingredients:
  red pepper: 2
  green pepper: 1
  tinned butter beans (drained): 280 g
  tomato: 3
  onion: 1
  rapeseed oil: 4 tsp
  paprika: 1 tbsp
  caraway seeds: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Slice the onion and soften in the oil with the caraway over a medium heat for 6 minutes.
  - Take off the heat to stir in the paprika, so it does not scorch. Add the peppers, cut into wide strips, and the salt, then cover and cook gently for 10 minutes.
  - Add the chopped tomatoes and simmer uncovered for 10 minutes.
  - Fold in the rinsed beans and heat for 4 minutes.
illustration: { layout: stew, blended: [tomato] }
