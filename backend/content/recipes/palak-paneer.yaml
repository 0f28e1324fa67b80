title: Palak paneer
mealType: dinner
cuisine: Indian
prepMinutes: 30
servings: 2
ingredients:
  spinach: 400 g
  paneer: 80 g
  tinned chickpeas (drained): 200 g
  onion: 1
  tomato: 1
  garlic clove: 3
  fresh ginger: 15 g
  green chilli: 1
  rapeseed oil: 2 tsp
  cumin seeds: 1 tsp
  garam masala: 1.5 tsp
  salt: 0.125 tsp
steps:
  - Wilt the spinach in boiling water for 1 minute, cool under the tap and blend with the chilli and 75 ml water.
  - Cut the paneer into small cubes and brown in half the oil over a medium heat for 3 minutes. Lift out.
  - Finely chop the onion, tomato, garlic and ginger. Fry the cumin and onion in the remaining oil for 7 minutes, then the rest for 4 minutes until pulpy.
  - Add the chickpeas, spinach purée, garam masala and salt. Simmer for 4 minutes, fold in the paneer and heat through.
illustration: { layout: stew, blended: [spinach] }
