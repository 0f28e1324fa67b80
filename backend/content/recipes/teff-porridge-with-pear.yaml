title: Teff porridge with pear
mealType: breakfast
cuisine: Ethiopian
prepMinutes: 25
servings: 2
ingredients:
  teff flour: 85 g
  pear: 1
  light coconut milk: 100 ml
  sunflower seeds: 25 g
  rapeseed oil: 1 tsp
  ground cardamom: 0.5 tsp
  ground cinnamon: 0.5 tsp
steps:
  - Toast the teff flour in a dry saucepan over a medium heat for 3 minutes, until fragrant. Cool briefly.
  - Gradually whisk in 450 ml cold water, the coconut milk and cardamom. Simmer gently for 12 minutes, stirring often, until smooth and thick.
  - Core and slice the pear. Fry in the oil with the cinnamon for 4 minutes, adding the sunflower seeds halfway.
  - Spoon the porridge into bowls and arrange the pear and seeds on top.
illustration: { layout: porridge, blended: [teff flour, light coconut milk] }
