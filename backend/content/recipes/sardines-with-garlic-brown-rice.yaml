title: Sardines with garlic brown rice
mealType: breakfast
cuisine: Filipino
prepMinutes: 40
servings: 2
ingredients:
  tinned sardines (drained): 160 g
  brown basmati rice: 80 g
  green beans: 150 g
  tomato: 2
  garlic clove: 5
  red chilli: 1
  rapeseed oil: 2 tsp
  lime: 1
  salt: 0.125 tsp
steps:
  - Boil the rice for 25 minutes, adding the chopped green beans for the last 4. Drain and spread out to steam dry.
  - Fry the chopped garlic in the oil over a medium-low heat for 3 minutes, until golden. Raise the heat, add the rice, beans and salt and toss for 3 minutes, then divide between plates.
  - Warm the sardines in the pan with the diced tomatoes and sliced chilli for 2 minutes.
  - Spoon over the rice and add the lime juice.
illustration: { layout: pilaf, blended: [] }
