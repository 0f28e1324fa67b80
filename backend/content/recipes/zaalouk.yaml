title: Zaalouk
mealType: snack
cuisine: Moroccan
prepMinutes: 40
servings: 4
ingredients:
  aubergine: 2
  tomato: 3
  Little Gem lettuce: 2
  olive oil: 2 tbsp
  garlic clove: 3
  ground cumin: 1.5 tsp
  paprika: 1.5 tsp
  lemon: 0.5
  fresh coriander: 15 g
  salt: 0.25 tsp
steps:
  - Peel the aubergines in stripes, cut into 2 cm cubes and steam for 15 minutes, until very soft.
  - Meanwhile, chop the tomatoes and crush the garlic. Cook them in the oil with the cumin, paprika and salt over a medium heat for 10 minutes.
  - Add the aubergine and fry for 12 minutes, mashing as you go, until thick and no liquid remains.
  - Stir in the lemon juice and chopped coriander. Serve warm with the lettuce leaves.
illustration: { layout: dip, blended: [aubergine, tomato] }
