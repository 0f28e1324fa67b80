title: Tapenade-stuffed cherry tomatoes
mealType: snack
cuisine: French
prepMinutes: 18
servings: 2
ingredients:
  cherry tomatoes: 250 g
  black olives: 45 g
  anchovy fillet: 1
  sunflower seeds: 15 g
  capers: 1 tsp
  garlic clove: 0.5
  olive oil: 1 tsp
  lemon: 0.25
  fresh basil: 4 g
steps:
  - Slice the tops off the tomatoes, scoop out the seeds with a teaspoon handle and drain upside down on kitchen paper.
  - Rinse the stoned olives and the capers. Pulse with the anchovy, sunflower seeds, garlic, oil and lemon juice to a coarse paste.
  - Spoon a little into each tomato and tuck in a small basil leaf.
illustration: { layout: stuffed, blended: [black olives, anchovy fillet] }
