title: Herb-crusted haddock with tomatoes
mealType: dinner
cuisine: Everyday
prepMinutes: 25
servings: 2
ingredients:
  haddock fillet: 280 g
  cherry tomatoes: 300 g
  tinned cannellini beans (drained): 200 g
  courgette: 1
  wholemeal breadcrumbs: 30 g
  fresh parsley: 15 g
  garlic clove: 1
  lemon: 0.5
  olive oil: 5 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Halve the tomatoes, slice the courgette very thinly and toss in a shallow tin with the beans and half the oil.
  - Chop the parsley and garlic finely and rub into the breadcrumbs with the lemon zest, pepper and remaining oil.
  - Sit the haddock among the vegetables and press the crumbs on top.
  - Bake for 12 minutes until the crust is golden and the fish flakes. Squeeze over the lemon.
illustration: { layout: traybake, blended: [] }
