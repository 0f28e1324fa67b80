title: Prawn foo yung
mealType: lunch
cuisine: Chinese
prepMinutes: 18
servings: 2
ingredients:
  egg: 4
  raw peeled prawns: 160 g
  beansprouts: 150 g
  frozen peas: 140 g
  broccoli: 200 g
  spring onion: 4
  reduced-salt soy sauce: 2 tsp
  cornflour: 1 tsp
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
steps:
  - Stir-fry the prawns, beansprouts, peas and sliced spring onions in half the rapeseed oil over a high heat for 3 minutes until the prawns are pink. Stir into the beaten eggs.
  - Fry ladlefuls in the remaining rapeseed oil over a medium heat for 2 minutes a side until puffed and set.
  - Meanwhile, steam the broccoli florets for 4 minutes. Simmer the cornflour, soy sauce, sesame oil and 100 ml cold water, stirring, until thick.
  - Spoon the sauce over the omelettes and broccoli.
illustration: { layout: omelette, blended: [egg] }
