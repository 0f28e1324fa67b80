title: Maharage coconut beans
mealType: dinner
cuisine: Tanzanian
prepMinutes: 20
servings: 2
ingredients:
  tinned kidney beans (drained): 420 g
  light coconut milk: 130 ml
  tomato: 2
  onion: 1
  green pepper: 1
  garlic clove: 3
  curry powder: 2 tsp
  ground cardamom: 0.25 tsp
  fresh coriander: 10 g
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the onion and pepper and fry in the oil over a medium-high heat for 4 minutes.
  - Grate in the garlic and tomatoes, add the curry powder and cardamom and cook for 3 minutes until thick.
  - Add the beans, coconut milk, salt and 100 ml boiling water. Simmer for 8 minutes, mashing a spoonful of beans into the sauce so that it turns velvety.
  - Chop the coriander, stir it through and ladle into warm bowls.
illustration: { layout: stew, blended: [light coconut milk, tomato] }
