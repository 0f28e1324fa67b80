title: Black bean breakfast burrito
mealType: breakfast
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  wholemeal tortilla: 2
  tinned black beans (drained): 160 g
  egg: 3
  tomato: 1
  spring onion: 2
  fresh coriander: 5 g
  rapeseed oil: 1 tsp
  ground cumin: 0.5 tsp
  chipotle paste: 1 tsp
steps:
  - Warm the rinsed beans with the cumin, chipotle paste and 3 tbsp water for 3 minutes, mashing roughly.
  - Soften the sliced spring onions in the oil over a medium heat, then add the beaten eggs and scramble for 2 minutes.
  - Spread the beans over the tortillas and add the eggs, diced tomato and coriander. Tuck in the sides and roll tightly.
  - Toast seam side down in the wiped pan for a minute, until golden.
illustration: { layout: wrap, blended: [egg] }
