title: Huevos a la flamenca
mealType: breakfast
cuisine: Spanish
prepMinutes: 35
servings: 2
ingredients:
  egg: 4
  tinned chopped tomatoes: 400 g
  frozen peas: 120 g
  red pepper: 1
  onion: 0.5
  chorizo: 25 g
  garlic clove: 2
  olive oil: 2 tsp
  smoked paprika: 1 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Dice the onion and pepper and soften in the oil in an ovenproof pan over a medium heat for 7 minutes.
  - Add the chopped garlic, paprika, salt and tomatoes and simmer for 10 minutes. Stir in the peas.
  - Make hollows, crack in the eggs and tuck thin slices of chorizo between them.
  - Bake for 8–10 minutes, until the whites are set and the chorizo sizzles.
illustration: { layout: skillet_eggs, blended: [tinned chopped tomatoes] }
