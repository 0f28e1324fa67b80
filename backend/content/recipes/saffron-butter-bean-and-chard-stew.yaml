title: Saffron butter bean and chard stew
mealType: dinner
cuisine: Spanish
prepMinutes: 35
servings: 2
ingredients:
  tinned butter beans (drained): 360 g
  Swiss chard: 180 g
  onion: 1
  red pepper: 1
  tomato: 2
  garlic clove: 3
  saffron: 0.25 tsp
  smoked paprika: 1 tsp
  ground cumin: 0.5 tsp
  red wine vinegar: 2 tsp
  olive oil: 2 tbsp
steps:
  - Steep the saffron in 300 ml hot water. Dice the onion, pepper and chard stalks and soften in the oil over a medium heat for 10 minutes.
  - Add the chopped garlic, paprika and cumin, then grate in the tomatoes and cook for 5 minutes until jammy.
  - Add the beans and saffron water and simmer for 10 minutes, mashing a few beans to thicken the broth.
  - Stir in the shredded chard leaves, cook for 3 minutes and sharpen with the vinegar.
illustration: { layout: stew, blended: [] }
