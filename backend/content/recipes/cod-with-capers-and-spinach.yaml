title: Cod with capers and spinach
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  spinach: 250 g
  tinned green lentils (drained): 240 g
  capers: 1 tbsp
  butter: 15 g
  shallot: 1
  red wine vinegar: 1 tbsp
  olive oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Soften the finely chopped shallot in half the oil over a medium heat for 3 minutes. Add the lentils and spinach and stir until wilted and hot.
  - Dry the cod, season with the pepper and fry in the remaining oil over a medium-high heat for 3–4 minutes a side until it flakes. Set it on the lentils.
  - Melt the butter in the fish pan and cook until brown and fragrant.
  - Off the heat, add the rinsed capers and vinegar, which will spit, and pour over the cod.
illustration: { layout: plate, blended: [] }
