title: Baked falafel pitta
mealType: lunch
cuisine: Lebanese
prepMinutes: 35
servings: 2
ingredients:
  wholemeal pitta: 2
  tinned chickpeas (drained): 200 g
  gram flour: 15 g
  spring onion: 3
  fresh parsley: 25 g
  garlic clove: 2
  ground cumin: 1 tsp
  ground coriander: 1 tsp
  tahini: 20 g
  lemon: 0.5
  tomato: 1
  Little Gem lettuce: 1
  olive oil: 1 tbsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Rinse and dry the chickpeas, then pulse with the flour, spring onions, parsley, garlic and spices to a coarse paste.
  - Shape into small, flattened balls, brush all over with the oil and bake for 20 minutes, turning once, until crusty.
  - Whisk the tahini and lemon juice with 2 tbsp water.
  - Warm and split the pittas and fill with shredded lettuce, sliced tomato, the falafel and sauce.
illustration: { layout: sandwich, blended: [tinned chickpeas (drained), gram flour, tahini] }
