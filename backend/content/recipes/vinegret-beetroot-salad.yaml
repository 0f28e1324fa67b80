title: Vinegret beetroot salad
mealType: lunch
cuisine: Ukrainian
prepMinutes: 35
servings: 2
ingredients:
  cooked beetroot: 220 g
  potatoes: 180 g
  carrot: 2
  tinned haricot beans (drained): 180 g
  sauerkraut: 50 g
  gherkins: 25 g
  spring onion: 3
  fresh dill: 10 g
  rapeseed oil: 2 tbsp
  black pepper: 0.25 tsp
steps:
  - Cut the potatoes and carrots into 1 cm dice and simmer for 9 minutes until tender but holding their shape. Drain and cool for 15 minutes.
  - Dice the beetroot to match and coat it in half the oil, which slows its colour from running.
  - Chop the sauerkraut, gherkins, spring onions and dill. Mix with the potatoes, carrots, rinsed beans, pepper and remaining oil.
  - Fold in the beetroot last and serve cool.
illustration: { layout: salad, blended: [] }
