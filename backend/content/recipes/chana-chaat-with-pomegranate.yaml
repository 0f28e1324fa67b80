title: Chana chaat with pomegranate
mealType: lunch
cuisine: Indian
prepMinutes: 15
servings: 2
ingredients:
  tinned chickpeas (drained): 340 g
  pomegranate seeds: 80 g
  tomato: 2
  cucumber: 0.5
  red onion: 0.5
  green chilli: 1
  fresh coriander: 15 g
  tamarind paste: 2 tsp
  lime: 1
  cumin seeds: 1.5 tsp
  garam masala: 0.5 tsp
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Sizzle the cumin in the oil over a medium heat for 30 seconds. Add the rinsed chickpeas and garam masala and toss for 3 minutes.
  - Stir the tamarind, lime juice and salt with 1 tbsp water in a large bowl and tip in the warm chickpeas.
  - Finely dice the tomatoes, cucumber, onion and chilli and mix them in.
  - Shower with the pomegranate seeds and chopped coriander and eat straight away.
illustration: { layout: salad, blended: [] }
