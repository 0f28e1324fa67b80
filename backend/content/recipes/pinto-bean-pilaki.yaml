title: Pinto bean pilaki
mealType: lunch
cuisine: Turkish
prepMinutes: 45
servings: 2
ingredients:
  tinned pinto beans (drained): 360 g
  carrot: 2
  onion: 1
  tomato: 2
  garlic clove: 3
  tomato purée: 1 tbsp
  olive oil: 2 tbsp
  lemon: 0.5
  fresh parsley: 15 g
  paprika: 1 tsp
  salt: 0.125 tsp
steps:
  - Finely dice the onion and carrots and cook in the oil over a medium-low heat for 10 minutes without browning.
  - Add the sliced garlic, tomato purée and paprika for 1 minute, then grate in the tomatoes.
  - Stir in the rinsed beans, salt and 200 ml water. Simmer, partly covered, for 18 minutes until the carrots are soft and the sauce glossy.
  - Cool for 10 minutes and serve with the lemon juice and chopped parsley.
illustration: { layout: stew, blended: [tomato, tomato purée] }
