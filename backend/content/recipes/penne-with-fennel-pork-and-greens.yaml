title: Penne with fennel pork and greens
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat penne: 120 g
  lean pork mince: 200 g
  broccoli: 200 g
  kale: 100 g
  garlic clove: 3
  fennel seeds: 2 tsp
  chilli flakes: 0.5 tsp
  pecorino: 15 g
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Boil the penne for 10 minutes, adding the small broccoli florets and shredded kale halfway through. Drain, saving a cup of the water.
  - Meanwhile, squeeze the pork together with the crushed fennel seeds, chilli and salt. Pinch nuggets into the hot oil and fry over a medium-high heat for 7 minutes until crusty and cooked through.
  - Add the sliced garlic for a minute, then the pasta, greens and a splash of the water.
  - Stir hard so the broccoli breaks into a sauce, and grate over the pecorino.
illustration: { layout: pasta, blended: [] }
