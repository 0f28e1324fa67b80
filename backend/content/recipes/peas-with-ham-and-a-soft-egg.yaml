title: Peas with ham and a soft egg
mealType: lunch
cuisine: Spanish
prepMinutes: 20
servings: 2
ingredients:
  frozen peas: 400 g
  egg: 2
  Serrano ham: 20 g
  onion: 1
  garlic clove: 2
  dry white wine: 50 ml
  olive oil: 5 tsp
  smoked paprika: 0.25 tsp
steps:
  - Finely chop the onion and garlic and soften in the oil over a medium heat for 7 minutes.
  - Snip in the ham and stir for 30 seconds. Add the wine, let it bubble away, then add the peas and 100 ml water and simmer for 3 minutes.
  - Make hollows and crack in the eggs. Cover and cook for 4 minutes until the whites are set and the yolks soft.
  - Dust with the paprika and serve from the pan.
illustration: { layout: skillet_eggs, blended: [] }
