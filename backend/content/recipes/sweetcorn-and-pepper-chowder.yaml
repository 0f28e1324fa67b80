title: Sweetcorn and pepper chowder
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  frozen sweetcorn: 220 g
  red pepper: 1
  tinned butter beans (drained): 180 g
  spring onion: 4
  semi-skimmed milk: 220 ml
  gluten-free reduced-salt vegetable stock: 200 ml
  reduced-fat Cheddar: 25 g
  rapeseed oil: 2 tsp
  smoked paprika: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Dice the red pepper and slice the spring onions. Fry the pepper and onion whites in the oil over a medium-high heat for 4 minutes, then add the paprika.
  - Add the sweetcorn, beans, stock and 200 ml boiling water and simmer for 6 minutes.
  - Blend half the soup with the milk, return it to the pan and warm through.
  - Top with the grated Cheddar, onion greens and black pepper.
illustration: { layout: soup, blended: [semi-skimmed milk, tinned butter beans (drained)] }
