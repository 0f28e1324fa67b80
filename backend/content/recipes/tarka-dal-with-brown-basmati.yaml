title: Tarka dal with brown basmati
mealType: dinner
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  dried red lentils: 110 g
  brown basmati rice: 50 g
  spinach: 150 g
  tomato: 1
  onion: 0.5
  garlic clove: 4
  rapeseed oil: 1.5 tbsp
  cumin seeds: 2 tsp
  ground turmeric: 0.5 tsp
  chilli flakes: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Rinse the lentils and simmer with the turmeric and 500 ml water for 20 minutes, skimming, until collapsed. Boil the rice in a second pan for 25 minutes and drain.
  - Meanwhile, thinly slice the onion and garlic and chop the tomato. Heat the oil over a medium heat, let the cumin crackle, then fry the onion for 7 minutes.
  - Add the garlic and chilli flakes and cook until golden, then the tomato for 2 minutes.
  - Whisk the lentils smooth, wilt in the spinach and add the salt. Pour the sizzling tarka on top and serve with the rice.
illustration: { layout: stew, blended: [dried red lentils] }
