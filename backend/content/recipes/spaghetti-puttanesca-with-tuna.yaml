title: Spaghetti puttanesca with tuna
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat spaghetti: 130 g
  tinned tuna in spring water (drained): 150 g
  tinned chopped tomatoes: 400 g
  black olives: 30 g
  anchovy fillet: 2
  capers: 2 tsp
  garlic clove: 2
  chilli flakes: 0.5 tsp
  fresh parsley: 10 g
  olive oil: 4 tsp
steps:
  - Boil the spaghetti in unsalted water for 10 minutes until just firm.
  - Meanwhile, cook the sliced garlic, anchovies and chilli in the oil over a medium heat for 2 minutes, stirring until the anchovies dissolve.
  - Add the tomatoes, torn olives and rinsed capers and simmer for 8 minutes until thick.
  - Toss in the drained pasta, then fold through the tuna in large flakes and the chopped parsley.
illustration: { layout: noodles, blended: [tinned chopped tomatoes] }
