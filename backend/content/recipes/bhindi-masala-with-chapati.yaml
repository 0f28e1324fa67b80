title: Bhindi masala with chapati
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  okra: 400 g
  red onion: 1
  tomato: 2
  garlic clove: 2
  rapeseed oil: 1.5 tbsp
  cumin seeds: 1 tsp
  ground coriander: 2 tsp
  ground turmeric: 0.5 tsp
  cayenne pepper: 0.25 tsp
  lemon: 0.5
  salt: 0.25 tsp
  wholemeal chapati: 2
  low-fat Greek yogurt: 200 g
steps:
  - Dry the okra thoroughly and cut into 2 cm lengths. Fry in two-thirds of the oil in a wide pan over a high heat for 8 minutes until browned and no longer sticky.
  - Meanwhile, slice the onion and garlic and fry with the cumin in the remaining oil for 4 minutes.
  - Chop the tomatoes and add to the onion with the coriander, turmeric, cayenne and salt. Cook for 4 minutes, then fold in the okra for 2 more.
  - Squeeze in the lemon and serve with the warmed chapatis and yogurt.
illustration: { layout: stir_fry, blended: [] }
