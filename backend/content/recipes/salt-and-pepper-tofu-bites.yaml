title: Salt and pepper tofu bites
mealType: snack
cuisine: Chinese
prepMinutes: 25
servings: 4
ingredients:
  firm tofu: 350 g
  cornflour: 2 tbsp
  spring onion: 3
  red chilli: 1
  garlic clove: 2
  rapeseed oil: 4 tsp
  Chinese five-spice: 0.5 tsp
  black pepper: 1 tsp
  salt: 0.25 tsp
steps:
  - Press the tofu between sheets of kitchen paper for 5 minutes and cut into 2 cm cubes. Toss with the cornflour, five-spice, salt and pepper.
  - Fry in most of the oil over a medium-high heat for 10 minutes, turning, until crisp on every side.
  - Slice the spring onions, chilli and garlic. Add to the pan with the last of the oil and toss for 1 minute, until fragrant.
illustration: { layout: nibbles, blended: [] }
