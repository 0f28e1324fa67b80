title: Punjabi kadhi with baked pakoras
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  gram flour: 110 g
  low-fat natural yogurt: 300 g
  spinach: 150 g
  onion: 1
  garlic clove: 3
  ground turmeric: 0.5 tsp
  ground coriander: 2 tsp
  cumin seeds: 1 tsp
  chilli flakes: 0.5 tsp
  curry leaf: 8
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Whisk a quarter of the gram flour with the yogurt, turmeric, half the salt and 450 ml water. Stir to the boil, then simmer on low for 25 minutes.
  - Meanwhile, finely slice the onion and spinach. Scrunch with the coriander, half the oil, the remaining flour and salt and just enough water to bind.
  - Spoon small mounds onto a lined tray and bake for 20 minutes until crisp. Drop into the kadhi.
  - Slice the garlic and fry in the remaining oil with the cumin, curry leaves and chilli until golden. Pour over.
illustration: { layout: stew, blended: [low-fat natural yogurt] }
