title: Sweet potato toasts with tahini
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  sweet potatoes: 300 g
  tahini: 35 g
  tinned chickpeas (drained): 120 g
  pomegranate seeds: 30 g
  lemon: 0.5
  olive oil: 1 tsp
  za'atar: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the grill to medium-high. Slice the sweet potatoes lengthways, 5 mm thick, and brush with the oil.
  - Grill for 6–7 minutes a side, until browned and tender to a knife.
  - Whisk the tahini with the lemon juice, salt and enough cold water to make a spread. Lightly crush the rinsed chickpeas with the za'atar.
  - Spread the slices with the tahini and top with the chickpeas and pomegranate seeds.
illustration: { layout: toast, blended: [tahini] }
