title: Salmon and dill soup
mealType: lunch
cuisine: Finnish
prepMinutes: 30
servings: 2
ingredients:
  salmon fillet: 200 g
  new potatoes: 250 g
  leek: 1
  carrot: 2
  frozen peas: 100 g
  fish stock: 350 ml
  semi-skimmed milk: 150 ml
  rapeseed oil: 1 tsp
  ground allspice: 0.25 tsp
  fresh dill: 15 g
  lemon: 0.25
steps:
  - Slice the leek and soften in the oil over a medium-low heat for 5 minutes.
  - Add the potatoes and carrots, cut into bite-sized pieces, with the allspice, stock and 300 ml water. Simmer for 12 minutes, until tender.
  - Skin the salmon and cut into large cubes. Add with the peas and milk and cook just below a simmer for 5 minutes, until the fish is opaque.
  - Stir in the chopped dill and a squeeze of lemon.
illustration: { layout: soup, blended: [semi-skimmed milk] }
