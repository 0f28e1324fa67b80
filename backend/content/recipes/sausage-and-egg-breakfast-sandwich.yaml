title: Sausage and egg breakfast sandwich
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean pork mince: 140 g
  egg: 2
  slice of wholemeal bread: 4
  tomato: 1
  spinach: 30 g
  rapeseed oil: 2 tsp
  dried mixed herbs: 1 tsp
  garlic granules: 0.5 tsp
  ground nutmeg: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Work the herbs, garlic granules, nutmeg and pepper into the pork. Press into thin patties as wide as the bread, one per person.
  - Fry in half the oil over a medium-high heat for 3 minutes a side, until browned and cooked through. Set aside.
  - Fry the eggs in the remaining oil for 3 minutes, breaking the yolks and turning once.
  - Toast the bread and fill with the spinach, patties, eggs and sliced tomato.
illustration: { layout: sandwich, blended: [lean pork mince] }
