title: Chilli and garlic edamame
mealType: snack
cuisine: Japanese
prepMinutes: 10
servings: 2
ingredients:
  frozen edamame beans: 180 g
  garlic clove: 2
  toasted sesame oil: 1 tsp
  tamari: 1 tsp
  chilli flakes: 0.25 tsp
  lime: 0.25
steps:
  - Boil the edamame for 4 minutes, then drain and shake dry.
  - Finely chop the garlic and sizzle it with the chilli in the oil over a medium heat for 1 minute, until just golden.
  - Add the beans and toss over a high heat for 2 minutes, until lightly blistered. Stir in the tamari and squeeze over the lime.
illustration: { layout: nibbles, blended: [] }
