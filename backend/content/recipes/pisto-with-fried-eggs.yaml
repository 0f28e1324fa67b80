title: Pisto with fried eggs
mealType: dinner
cuisine: Spanish
prepMinutes: 45
servings: 2
ingredients:
  egg: 4
  courgette: 1
  green pepper: 1
  red pepper: 1
  onion: 1
  tinned chopped tomatoes: 400 g
  slice of wholemeal bread: 2
  garlic clove: 2
  ground cumin: 0.5 tsp
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Dice the onion and peppers small and cook in two-thirds of the oil over a medium-low heat for 12 minutes.
  - Add the diced courgette, chopped garlic and cumin and cook for 5 minutes. Add the tomatoes and salt and simmer for 18 minutes until thick enough to hold a trail.
  - Fry the eggs in the remaining oil over a medium-high heat for 3 minutes until the whites are set and lacy.
  - Slide them on to the pisto and serve with the toasted bread.
illustration: { layout: skillet_eggs, blended: [tinned chopped tomatoes] }
