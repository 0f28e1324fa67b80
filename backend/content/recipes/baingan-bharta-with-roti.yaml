title: Baingan bharta with roti
mealType: dinner
cuisine: Indian
prepMinutes: 50
servings: 2
ingredients:
  aubergine: 2
  frozen peas: 120 g
  tomato: 2
  onion: 1
  garlic clove: 3
  green chilli: 1
  rapeseed oil: 4 tsp
  cumin seeds: 1 tsp
  garam masala: 1 tsp
  salt: 0.25 tsp
  wholemeal flour: 70 g
  low-fat Greek yogurt: 150 g
steps:
  - Prick the aubergines and grill on high for 25 minutes, turning, until blackened and collapsed. Peel and roughly mash.
  - Meanwhile, knead the flour with about 45 ml water to a soft dough and leave covered.
  - Chop the onion, garlic, chilli and tomatoes. Fry the cumin and onion in the oil over a medium heat for 6 minutes, then the rest for 5. Add the aubergine, peas, garam masala and salt and cook for 7 minutes.
  - Roll the dough into thin rounds and cook in a very hot dry pan for 1 minute a side until blistered. Serve with the bharta and yogurt.
illustration: { layout: stew, blended: [aubergine, tomato] }
