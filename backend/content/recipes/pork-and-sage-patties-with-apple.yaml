title: Pork and sage patties with apple
mealType: breakfast
cuisine: American
prepMinutes: 25
servings: 2
ingredients:
  lean pork mince: 240 g
  apple: 2
  gluten-free oats: 20 g
  shallot: 1
  watercress: 50 g
  rapeseed oil: 1 tbsp
  dried sage: 2 tsp
  fennel seeds: 0.5 tsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Grate the shallot and a quarter of the apple. Knead into the pork with the oats, sage, crushed fennel seeds, salt and pepper, then shape into small, flat patties.
  - Fry in two-thirds of the oil over a medium heat for 4–5 minutes a side, until no pink remains. Keep warm.
  - Core the remaining apple, cut into wedges and fry in the rest of the oil for 4 minutes, until golden.
  - Serve together, with the watercress.
illustration: { layout: patties, blended: [lean pork mince, gluten-free oats] }
