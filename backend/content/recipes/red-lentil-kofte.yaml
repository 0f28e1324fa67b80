title: Red lentil köfte
mealType: snack
cuisine: Turkish
prepMinutes: 50
servings: 6
ingredients:
  Little Gem lettuce: 2
  dried red lentils: 100 g
  bulgur wheat: 60 g
  onion: 0.5
  spring onion: 3
  tomato purée: 2 tbsp
  olive oil: 2 tbsp
  ground cumin: 1.5 tsp
  chilli flakes: 1 tsp
  fresh parsley: 20 g
  lemon: 1
  salt: 0.5 tsp
steps:
  - Simmer the rinsed lentils in 400 ml water for 15 minutes, until collapsed but still wet. Stir in the bulgur, cover and leave off the heat for 20 minutes.
  - Meanwhile, finely chop the onion and soften it in the oil over a medium heat for 8 minutes. Add the tomato purée, cumin and chilli and fry for 1 minute.
  - Knead everything together with the salt and finely chopped spring onions and parsley.
  - Squeeze into ovals, set in the lettuce leaves and squeeze over the lemon.
illustration: { layout: lettuce_cups, blended: [dried red lentils, bulgur wheat] }
