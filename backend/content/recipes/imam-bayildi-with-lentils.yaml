title: Imam bayildi with lentils
mealType: dinner
cuisine: Turkish
prepMinutes: 80
servings: 2
ingredients:
  aubergine: 2
  tinned green lentils (drained): 260 g
  onion: 1
  tomato: 3
  green pepper: 0.5
  garlic clove: 4
  fresh parsley: 15 g
  lemon: 0.5
  ground allspice: 0.25 tsp
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Peel the aubergines in stripes, rub with a third of the oil and roast whole for 30 minutes until soft.
  - Meanwhile, cook the thinly sliced onion, pepper and garlic in the remaining oil over a medium-low heat for 12 minutes. Add the chopped tomatoes, lentils, allspice and salt for 8 more.
  - Slit the aubergines lengthways, ease open and heap with the filling. Add the lemon juice and 100 ml water to the dish.
  - Bake for 25 minutes. Cool until just warm and top with the chopped parsley.
illustration: { layout: stuffed, blended: [] }
