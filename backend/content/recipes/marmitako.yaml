title: Marmitako
mealType: dinner
cuisine: Spanish
prepMinutes: 50
servings: 4
ingredients:
  tuna steak: 500 g
  potatoes: 650 g
  green pepper: 2
  red pepper: 2
  onion: 2
  tinned chopped tomatoes: 400 g
  fish stock: 500 ml
  garlic clove: 3
  paprika: 1 tbsp
  olive oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Chop the onions, peppers and garlic and soften in the oil over a medium heat for 12 minutes. Stir in the paprika and tomatoes.
  - Cut partway into the potatoes and snap off bite-sized chunks, so the rough edges thicken the stew. Add with the stock and 200 ml water.
  - Simmer for 25 minutes until the potatoes are soft.
  - Cube and salt the tuna and push it under the surface. Simmer for 1 minute, then cover and leave off the heat for 5 minutes until just opaque.
illustration: { layout: stew, blended: [] }
