title: Seafood okra stew
mealType: dinner
cuisine: Nigerian
prepMinutes: 20
servings: 2
ingredients:
  okra: 350 g
  raw peeled prawns: 160 g
  cod fillet: 180 g
  spinach: 80 g
  red pepper: 1
  onion: 0.5
  Scotch bonnet chilli: 0.5
  smoked paprika: 1 tsp
  fish sauce: 1 tsp
  rapeseed oil: 4 tsp
  millet: 60 g
steps:
  - Boil the millet for 15 minutes and drain. Meanwhile, pulse the pepper, onion and deseeded chilli to a coarse paste. Finely chop half the okra and slice the rest.
  - Fry the paste and paprika in the oil over a medium-high heat for 4 minutes. Add the fish sauce and 300 ml boiling water.
  - Stir in the okra, then add the cod in chunks and the prawns. Simmer uncovered for 5 minutes until the fish flakes and the prawns are pink.
  - Gently fold in the spinach and serve with the millet.
illustration: { layout: stew, blended: [] }
