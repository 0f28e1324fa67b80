title: Black bean and spinach quesadillas
mealType: lunch
cuisine: Mexican
prepMinutes: 18
servings: 2
ingredients:
  wholemeal tortilla: 2
  tinned black beans (drained): 220 g
  spinach: 120 g
  reduced-fat Cheddar: 45 g
  tomato: 2
  spring onion: 3
  ground cumin: 1 tsp
  smoked paprika: 1 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
steps:
  - Fry most of the sliced spring onions with the spices in the oil over a medium heat for 1 minute. Add the rinsed beans and spinach and cook for 3 minutes, mashing, until wilted and dry.
  - Spread over half of each tortilla, add the grated cheese and fold.
  - Toast in the wiped pan for 2–3 minutes a side until crisp and melting.
  - Chop the tomatoes and mix with the lime juice and remaining spring onion. Serve with the quesadillas, cut into wedges.
illustration: { layout: flatbread, blended: [tinned black beans (drained), reduced-fat Cheddar] }
