title: Kısır with lettuce leaves
mealType: lunch
cuisine: Turkish
prepMinutes: 30
servings: 2
ingredients:
  Little Gem lettuce: 2
  bulgur wheat: 100 g
  tomato: 2
  cucumber: 0.3
  spring onion: 4
  walnuts: 25 g
  fresh parsley: 30 g
  tomato purée: 2 tbsp
  pomegranate molasses: 1.5 tsp
  lemon: 0.5
  olive oil: 4 tsp
  ground cumin: 1 tsp
  chilli flakes: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Pour 170 ml boiling water over the bulgur, cover and leave for 20 minutes until tender.
  - Rub in the tomato purée, cumin, chilli and salt until every grain is red, then add the oil, molasses and lemon juice.
  - Finely chop the tomatoes, cucumber, spring onions, parsley and walnuts and stir them through.
  - Separate the lettuce leaves and spoon the kısır into them to eat with your fingers.
illustration: { layout: lettuce_cups, blended: [tomato purée] }
