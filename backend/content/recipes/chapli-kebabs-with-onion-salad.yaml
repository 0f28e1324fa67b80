title: Chapli kebabs with onion salad
mealType: dinner
cuisine: Pakistani
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 260 g
  gram flour: 25 g
  red onion: 1.5
  tomato: 3
  green chilli: 1
  fresh coriander: 20 g
  ground coriander: 1 tbsp
  cumin seeds: 1 tsp
  pomegranate seeds: 50 g
  lemon: 0.5
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Finely chop the chilli, fresh coriander and a third each of the onion and tomatoes. Squeeze out the juice, then knead with the mince, gram flour, ground coriander, cumin and salt.
  - Press into wide patties 1 cm thick. Fry in the oil over a medium-high heat for 4 minutes a side until crusty and cooked through.
  - Meanwhile, thinly slice the remaining onion and tomatoes and toss with the pomegranate seeds and lemon juice.
  - Serve the kebabs on the warmed chapatis with the salad piled on top.
illustration: { layout: patties, blended: [lean beef mince, gram flour] }
