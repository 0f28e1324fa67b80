title: Crustless quiche Lorraine
mealType: lunch
cuisine: French
prepMinutes: 45
servings: 2
ingredients:
  egg: 4
  lean back bacon: 60 g
  onion: 1
  quark: 100 g
  semi-skimmed milk: 80 ml
  Gruyère: 15 g
  wholemeal flour: 25 g
  green beans: 300 g
  rapeseed oil: 2 tsp
  ground nutmeg: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Brush a small baking dish with a little oil.
  - Fry the sliced onion and diced bacon in the remaining oil over a medium heat for 8 minutes until golden. Spread in the dish.
  - Whisk the flour into the quark, then add the eggs, milk, nutmeg and pepper. Pour in and grate over the Gruyère.
  - Bake for 25–30 minutes until just set. While it rests, boil the trimmed beans for 5 minutes to serve alongside.
illustration: { layout: omelette, blended: [egg, semi-skimmed milk, quark] }
