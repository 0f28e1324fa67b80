title: Bhel puri cups
mealType: snack
cuisine: Indian
prepMinutes: 12
servings: 2
ingredients:
  Little Gem lettuce: 1
  brown rice cake: 2
  tinned chickpeas (drained): 50 g
  unsalted peanuts: 20 g
  tomato: 1
  red onion: 0.25
  green chilli: 0.5
  tamarind paste: 1 tsp
  lime: 0.5
  ground cumin: 0.5 tsp
  fresh coriander: 8 g
  salt: 0.125 tsp
steps:
  - Finely chop the tomato, onion, chilli and coriander and mix with the rinsed chickpeas.
  - Stir the tamarind, lime juice, cumin and salt together and toss through.
  - At the last moment, crumble in the rice cakes and add the roughly chopped peanuts. Spoon into the lettuce leaves and eat while still crunchy.
illustration: { layout: lettuce_cups, blended: [] }
