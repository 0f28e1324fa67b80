title: Gallo pinto
mealType: breakfast
cuisine: Costa Rican
prepMinutes: 35
servings: 2
ingredients:
  tinned black beans (drained): 240 g
  brown basmati rice: 50 g
  red pepper: 1
  onion: 0.5
  garlic clove: 2
  fresh coriander: 15 g
  rapeseed oil: 1 tbsp
  ground cumin: 1 tsp
  tamarind paste: 0.5 tsp
  hot pepper sauce: 1 tsp
steps:
  - Boil the rice for 25 minutes, until tender, and drain well.
  - Meanwhile, finely dice the onion and pepper and fry in the oil over a medium heat for 7 minutes. Add the crushed garlic and cumin for a minute.
  - Stir in the beans, tamarind, hot pepper sauce and 5 tbsp water and simmer for 3 minutes.
  - Add the rice and fry for 3 minutes, until speckled and dry. Fold in the chopped coriander.
illustration: { layout: pilaf, blended: [] }
