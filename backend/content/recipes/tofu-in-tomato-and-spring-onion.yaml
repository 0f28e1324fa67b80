title: Tofu in tomato and spring onion
mealType: dinner
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 320 g
  tomato: 5
  spring onion: 6
  garlic clove: 3
  tomato purée: 2 tsp
  tamari: 2.5 tsp
  black pepper: 0.5 tsp
  rapeseed oil: 2 tsp
  quinoa: 60 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain. Meanwhile, cube the tofu and pat dry.
  - Fry it in the oil over a medium-high heat for 6 minutes until golden, chopping the tomatoes, garlic and spring onions as it cooks.
  - Add the garlic and onion whites for 30 seconds, then the tomatoes, purée, tamari and a splash of water. Simmer briskly for 7 minutes until the tomatoes collapse around the tofu.
  - Stir in the onion greens and pepper and spoon over the quinoa.
illustration: { layout: stew, blended: [tomato] }
