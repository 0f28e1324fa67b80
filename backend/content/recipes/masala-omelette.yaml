title: Masala omelette
mealType: breakfast
cuisine: Pakistani
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  red onion: 0.5
  tomato: 1
  green chilli: 2
  fresh coriander: 10 g
  wholemeal chapati: 2
  rapeseed oil: 2 tsp
  cumin seeds: 0.5 tsp
  cayenne pepper: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Chop the onion, chillies, coriander and deseeded tomato as finely as you can. Scrunch with the salt, cumin and cayenne, then beat in the eggs until frothy.
  - Heat a little of the oil in a small pan over a medium-high heat and pour in one person's share.
  - Cook for 2 minutes, until browned underneath, then flip for a minute. Repeat.
  - Warm the chapatis in the pan and serve alongside.
illustration: { layout: omelette, blended: [egg] }
