title: Mackerel in tomato on rye
mealType: breakfast
cuisine: Norwegian
prepMinutes: 15
servings: 2
ingredients:
  tinned mackerel (drained): 130 g
  slice of rye bread: 3
  passata: 150 g
  shallot: 1
  cucumber: 0.33
  rapeseed oil: 2 tsp
  cider vinegar: 1 tsp
  ground allspice: 0.125 tsp
  fresh dill: 3 g
steps:
  - Finely chop the shallot and soften in the oil over a medium heat for 3 minutes.
  - Add the passata, vinegar and allspice and simmer for 5 minutes, until thick enough to spread.
  - Take off the heat and fold in the mackerel in large flakes.
  - Cover the bread with thinly sliced cucumber, spoon on the fish, warm or cold, and top with the dill.
illustration: { layout: toast, blended: [passata] }
