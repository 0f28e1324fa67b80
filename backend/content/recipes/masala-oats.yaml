title: Masala oats
mealType: breakfast
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  porridge oats: 80 g
  frozen peas: 100 g
  carrot: 1
  tomato: 1
  onion: 0.5
  green chilli: 1
  low-fat Greek yogurt: 120 g
  rapeseed oil: 2 tsp
  cumin seeds: 1 tsp
  garam masala: 1 tsp
  ground turmeric: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Finely chop the onion, carrot, tomato and chilli.
  - Sizzle the cumin seeds in the oil over a medium heat for 30 seconds. Add the onion, carrot and chilli and fry for 5 minutes.
  - Stir in the tomato, turmeric, garam masala and salt and cook for 2 minutes, until pulpy.
  - Add the oats, peas and 450 ml water. Simmer for 5 minutes, stirring, until thick, and serve with the yogurt.
illustration: { layout: porridge, blended: [porridge oats] }
