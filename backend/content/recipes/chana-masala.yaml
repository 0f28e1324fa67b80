title: Chana masala
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 400 g
  tinned chopped tomatoes: 300 g
  onion: 1
  garlic clove: 3
  fresh ginger: 20 g
  green chilli: 1
  rapeseed oil: 4 tsp
  cumin seeds: 1 tsp
  ground coriander: 2 tsp
  garam masala: 2 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Finely chop the onion, garlic and chilli. Grate half the ginger and cut the rest into matchsticks.
  - Sizzle the cumin in the oil over a medium-high heat, add the onion and fry for 5 minutes until browning. Stir in the garlic, chilli, grated ginger and ground coriander for 1 minute.
  - Add the tomatoes, chickpeas, salt and 150 ml water. Simmer briskly for 9 minutes, crushing a few chickpeas to thicken the sauce.
  - Stir in the garam masala, squeeze in the lemon and scatter with the ginger matchsticks.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
