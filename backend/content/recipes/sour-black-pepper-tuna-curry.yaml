title: Sour black pepper tuna curry
mealType: dinner
cuisine: Sri Lankan
prepMinutes: 20
servings: 2
ingredients:
  tuna steak: 300 g
  tamarind paste: 4 tsp
  black pepper: 2 tsp
  garlic clove: 4
  fresh ginger: 10 g
  ground cinnamon: 0.25 tsp
  curry leaf: 10
  spring greens: 200 g
  shallot: 2
  desiccated coconut: 12 g
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, grate the garlic and ginger and mix with the tamarind, pepper, cinnamon and salt.
  - Cut the tuna into large cubes and coat in the paste. Pack into a small pan in one layer with the curry leaves and 100 ml water.
  - Simmer over a medium heat for 10 minutes, turning once, until cooked through and almost dry.
  - Finely shred the greens and shallots and stir-fry in the oil with the coconut for 3 minutes. Serve with the tuna and bulgur.
illustration: { layout: stew, blended: [] }
