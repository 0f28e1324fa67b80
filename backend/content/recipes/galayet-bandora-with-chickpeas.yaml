title: Galayet bandora with chickpeas
mealType: breakfast
cuisine: Jordanian
prepMinutes: 20
servings: 2
ingredients:
  tomato: 5
  tinned chickpeas (drained): 260 g
  green chilli: 1
  garlic clove: 3
  olive oil: 4 tsp
  baharat: 0.5 tsp
  fresh mint: 5 g
  salt: 0.125 tsp
steps:
  - Slice the garlic and chilli and sizzle in the oil over a medium heat for a minute.
  - Add the roughly chopped tomatoes and salt. Turn up the heat and fry for 10 minutes, stirring, until they melt and the oil shows at the edges.
  - Stir in the rinsed chickpeas and baharat and simmer for 4 minutes.
  - Tear the mint over and serve from the pan.
illustration: { layout: stew, blended: [tomato] }
