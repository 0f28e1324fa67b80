title: Ezme in lettuce leaves
mealType: snack
cuisine: Turkish
prepMinutes: 15
servings: 2
ingredients:
  Little Gem lettuce: 1
  tomato: 2
  red pepper: 0.5
  red onion: 0.25
  green chilli: 1
  fresh parsley: 12 g
  olive oil: 1 tbsp
  pomegranate molasses: 1 tsp
  sumac: 1 tsp
  salt: 0.125 tsp
steps:
  - Deseed the tomatoes, pepper and chilli. Pile on a board with the onion and parsley and chop together until almost a relish.
  - Drain in a sieve for 5 minutes, then stir in the oil, molasses, sumac and salt.
  - Separate the lettuce leaves and spoon in the ezme just before eating.
illustration: { layout: lettuce_cups, blended: [] }
