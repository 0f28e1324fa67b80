title: Pan con tomate with Serrano ham
mealType: breakfast
cuisine: Spanish
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tomato: 3
  Serrano ham: 22 g
  garlic clove: 1
  olive oil: 4 tsp
  black pepper: 0.125 tsp
steps:
  - Halve the tomatoes and rub the cut sides on a coarse grater, discarding the skins. Drain the pulp in a sieve for 2 minutes, then stir in the pepper and half the oil.
  - Griddle the bread over a high heat for 2 minutes a side, until crisp, and rub with the cut garlic.
  - Spoon on the tomato, tear the ham over and trickle with the remaining oil.
illustration: { layout: toast, blended: [tomato] }
