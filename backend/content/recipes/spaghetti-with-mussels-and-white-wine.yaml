title: Spaghetti with mussels and white wine
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat spaghetti: 130 g
  mussels in the shell: 700 g
  cherry tomatoes: 250 g
  dry white wine: 100 ml
  garlic clove: 3
  chilli flakes: 0.5 tsp
  fresh parsley: 20 g
  olive oil: 5 tsp
steps:
  - Boil the spaghetti for 9 minutes, leaving it slightly underdone. Meanwhile, scrub and debeard the mussels, discarding any that stay open when tapped.
  - Sizzle the sliced garlic and chilli in the oil in a wide pan over a medium heat. Add the halved tomatoes and cook for 2 minutes.
  - Add the wine and mussels, cover and cook over a high heat for 4 minutes. Discard any that stay shut.
  - Toss in the drained pasta and chopped parsley for a minute, until it drinks up the juices.
illustration: { layout: noodles, blended: [] }
