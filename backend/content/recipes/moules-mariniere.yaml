title: Moules marinière
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  mussels in the shell: 800 g
  leek: 1
  shallot: 2
  frozen peas: 120 g
  garlic clove: 3
  dry white wine: 150 ml
  fresh parsley: 20 g
  olive oil: 2 tbsp
  slice of wholemeal bread: 2
  green beans: 200 g
  black pepper: 0.25 tsp
steps:
  - Scrub and debeard the mussels, discarding any that are cracked or stay open when tapped.
  - Finely slice the shallots, leek and garlic and soften in the oil in a large pan over a medium heat for 5 minutes. Boil the beans separately for 5 minutes.
  - Add the wine, peas and mussels to the leek, cover and cook over a high heat for 4 minutes, shaking, until open. Discard any that stay shut.
  - Toss with the chopped parsley and pepper. Serve with the beans, and the toasted bread for the juices.
illustration: { layout: stew, blended: [] }
