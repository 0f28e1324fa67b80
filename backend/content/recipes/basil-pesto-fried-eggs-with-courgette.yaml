title: Basil pesto fried eggs with courgette
mealType: breakfast
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  courgette: 2
  fresh basil: 20 g
  pine nuts: 15 g
  garlic clove: 0.5
  nutritional yeast: 2 tsp
  olive oil: 1 tbsp
  slice of wholemeal bread: 2
  salt: 0.125 tsp
steps:
  - Pound the basil, pine nuts, garlic, nutritional yeast and salt to a paste, then stir in two-thirds of the oil and a spoonful of water.
  - Slice the courgettes into thin rounds and fry in the remaining oil over a high heat for 7 minutes, until golden.
  - Lower the heat, make spaces and spoon the pesto into them. Crack in the eggs, cover and cook for 4 minutes, until the whites set.
  - Serve with the toasted bread.
illustration: { layout: skillet_eggs, blended: [fresh basil] }
