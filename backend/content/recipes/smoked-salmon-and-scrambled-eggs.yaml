title: Smoked salmon and scrambled eggs
mealType: breakfast
cuisine: Scottish
prepMinutes: 10
servings: 2
ingredients:
  egg: 4
  smoked salmon: 70 g
  oatcake: 4
  watercress: 50 g
  rapeseed oil: 1 tsp
  fresh dill: 4 g
  lemon: 0.25
  black pepper: 0.25 tsp
steps:
  - Cut the salmon into ribbons and chop the dill. Beat the eggs with the pepper and a tablespoon of water.
  - Warm the oil in a small non-stick pan over a low heat. Add the eggs and stir gently for 3 minutes, until barely set.
  - Take off the heat and fold in the salmon and dill.
  - Serve at once with the oatcakes and the watercress, dressed with lemon juice.
illustration: { layout: scramble, blended: [egg] }
