title: Gado-gado
mealType: lunch
cuisine: Indonesian
prepMinutes: 20
servings: 2
ingredients:
  egg: 2
  tempeh: 100 g
  new potatoes: 160 g
  green beans: 150 g
  beansprouts: 100 g
  cucumber: 0.5
  peanut butter: 40 g
  tamarind paste: 2 tsp
  reduced-salt soy sauce: 4 tsp
  garlic clove: 1
  red chilli: 1
  rapeseed oil: 1 tsp
steps:
  - Boil the thickly sliced potatoes and whole eggs for 9 minutes, adding the halved beans for the last 4 and the beansprouts for the last 2. Drain, then cool and peel the eggs.
  - Meanwhile, slice the tempeh and fry in the oil over a medium heat for 3 minutes a side.
  - Pound the garlic and chilli, then stir in the peanut butter, tamarind, soy sauce and 80 ml hot water.
  - Arrange everything with the sliced cucumber and halved eggs and pour over the sauce.
illustration: { layout: salad, blended: [peanut butter] }
