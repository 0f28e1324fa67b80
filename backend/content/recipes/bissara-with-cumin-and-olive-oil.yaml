title: Bissara with cumin and olive oil
mealType: breakfast
cuisine: Moroccan
prepMinutes: 60
servings: 2
ingredients:
  dried yellow split peas: 140 g
  garlic clove: 4
  olive oil: 4 tsp
  ground cumin: 2 tsp
  paprika: 1 tsp
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Rinse the split peas and put them in a pan with the peeled garlic and 850 ml water. Boil for 10 minutes, skimming off the foam.
  - Cover and simmer for 40 minutes, until they fall apart.
  - Blend with the salt, lemon juice and half the cumin and paprika, adding hot water until it pours thickly.
  - Ladle into bowls, pool the oil on top and dust with the remaining spices.
illustration: { layout: soup, blended: [dried yellow split peas, garlic clove] }
