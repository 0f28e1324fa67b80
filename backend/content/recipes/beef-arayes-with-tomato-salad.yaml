title: Beef arayes with tomato salad
mealType: lunch
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  wholemeal pitta: 2
  lean beef mince: 200 g
  onion: 0.5
  tomato: 3
  cucumber: 0.5
  fresh parsley: 25 g
  garlic clove: 1
  baharat: 2 tsp
  lemon: 0.5
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Grate the onion and garlic, squeeze out the liquid and knead with the beef, baharat, salt and half the chopped parsley.
  - Halve the pittas and spread the meat inside in a thin, even layer. Brush with most of the oil.
  - Fry over a medium heat, pressing down, for 4–5 minutes a side until crisp and no pink remains.
  - Dice the tomatoes and cucumber and toss with the lemon juice and remaining parsley and oil. Serve alongside.
illustration: { layout: sandwich, blended: [lean beef mince, onion] }
