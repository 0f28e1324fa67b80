title: Pea and chickpea flour fritters
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  frozen peas: 260 g
  gram flour: 100 g
  spring onion: 4
  fresh mint: 15 g
  cherry tomatoes: 160 g
  rocket: 40 g
  ground cumin: 1 tsp
  lemon: 0.5
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Cover the peas with boiling water for 2 minutes, drain and crush half of them.
  - Whisk the flour, cumin and salt with 110 ml water to a thick batter. Stir in all the peas and the chopped spring onions and mint.
  - Fry spoonfuls in the oil in a wide pan over a medium heat, flattening them, for 4 minutes a side until golden and set through.
  - Serve with the halved tomatoes and rocket, dressed with the lemon juice.
illustration: { layout: patties, blended: [gram flour, frozen peas] }
