title: Chickpea and pomegranate chaat
mealType: snack
cuisine: Indian
prepMinutes: 12
servings: 3
ingredients:
  tinned chickpeas (drained): 200 g
  cucumber: 0.33
  tomato: 1
  pomegranate seeds: 40 g
  red onion: 0.25
  green chilli: 1
  tamarind paste: 1 tsp
  lime: 0.5
  cumin seeds: 1 tsp
  fresh coriander: 10 g
  salt: 0.125 tsp
steps:
  - Toast the cumin in a dry pan over a medium heat for 1 minute, until a shade darker, then crush with the salt. Stir in the tamarind and lime juice.
  - Finely dice the cucumber, tomato, onion and chilli. Toss with the rinsed chickpeas and the dressing.
  - Spoon into small bowls and top with the pomegranate seeds and chopped coriander.
illustration: { layout: salad, blended: [] }
