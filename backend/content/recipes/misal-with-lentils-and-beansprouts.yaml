title: Misal with lentils and beansprouts
mealType: breakfast
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  dried green lentils: 100 g
  beansprouts: 150 g
  tomato: 2
  red onion: 1
  garlic clove: 2
  desiccated coconut: 10 g
  pumpkin seeds: 20 g
  rapeseed oil: 2 tsp
  garam masala: 2 tsp
  cayenne pepper: 0.5 tsp
  lime: 1
  salt: 0.25 tsp
steps:
  - Finely chop the onion. Fry three-quarters in the oil over a medium heat for 5 minutes, then add the crushed garlic and coconut and stir until golden.
  - Add the spices, chopped tomatoes, rinsed lentils and 650 ml water. Cover and simmer for 28 minutes, until tender and still soupy.
  - Stir in the beansprouts and salt and simmer for 4 minutes.
  - Ladle into bowls and top with the raw onion, pumpkin seeds and lime juice.
illustration: { layout: stew, blended: [tomato] }
