title: Strapatsada
mealType: breakfast
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  tomato: 4
  feta: 25 g
  slice of wholemeal bread: 2
  olive oil: 2 tsp
  dried oregano: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Coarsely grate the tomatoes, discarding the skins. Cook the pulp in the oil over a medium-high heat for 10 minutes, until the water has gone and it starts to fry.
  - Lower the heat, add the lightly beaten eggs and the pepper and stir for 2 minutes, until softly set.
  - Crumble the feta over and sprinkle with the oregano.
  - Toast the bread and serve it alongside for scooping.
illustration: { layout: scramble, blended: [egg, tomato] }
