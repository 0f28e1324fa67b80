title: Chermoula sardine flatbread
mealType: lunch
cuisine: Moroccan
prepMinutes: 15
servings: 2
ingredients:
  wholemeal chapati: 2
  tinned sardines (drained): 170 g
  tomato: 2
  green pepper: 1
  red onion: 0.5
  fresh coriander: 30 g
  garlic clove: 1
  ground cumin: 1 tsp
  paprika: 1 tsp
  lemon: 1
  olive oil: 1 tbsp
steps:
  - Heat the grill to high. Pound the coriander and garlic with the cumin, paprika, oil and half the lemon juice to a rough paste.
  - Spread half over the chapatis. Add the finely sliced pepper and the sardines, split lengthways, and dab with the rest.
  - Grill for 3–4 minutes until the fish sizzles and the edges are crisp.
  - Chop the tomatoes and onion, toss with the remaining juice and spoon over the top.
illustration: { layout: flatbread, blended: [fresh coriander] }
