title: Tamagoyaki with sesame spinach
mealType: breakfast
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  egg: 5
  spinach: 250 g
  sesame seeds: 20 g
  mirin: 2 tsp
  tamari: 1.5 tsp
  rapeseed oil: 2 tsp
steps:
  - Blanch the spinach for 30 seconds, cool, squeeze dry and chop. Toast and crush the sesame seeds and toss with the spinach and half the tamari and mirin.
  - Beat the eggs with the remaining tamari and mirin and 3 tbsp water.
  - Oil a small pan over a medium heat. Add a thin layer of egg and roll it up when nearly set. Keep oiling, pouring and rolling around the first roll.
  - Rest for 2 minutes, slice thickly and serve with the spinach.
illustration: { layout: plate, blended: [egg] }
