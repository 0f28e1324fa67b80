title: Braised cod with radish
mealType: dinner
cuisine: Korean
prepMinutes: 40
servings: 2
ingredients:
  cod fillet: 320 g
  mooli: 400 g
  onion: 1
  green chilli: 1
  garlic clove: 4
  fresh ginger: 10 g
  gochugaru: 4 tsp
  reduced-salt soy sauce: 4 tsp
  mirin: 1 tbsp
  toasted sesame oil: 1 tbsp
  short-grain brown rice: 80 g
steps:
  - Boil the rice for 30 minutes and drain. Meanwhile, peel the mooli, cut into 1 cm half-moons and lay in a wide pan with the sliced onion.
  - Grate the garlic and ginger into the gochugaru, soy sauce and mirin. Spoon half over the mooli, add 300 ml water, cover and simmer for 20 minutes until translucent.
  - Set the cod on top in thick pieces, with the remaining sauce and sliced chilli. Simmer uncovered for 8 minutes, basting often, until it flakes.
  - Drizzle with the sesame oil and serve with the rice.
illustration: { layout: stew, blended: [] }
