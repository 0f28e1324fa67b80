title: Balila with lemon and cumin
mealType: breakfast
cuisine: Lebanese
prepMinutes: 15
servings: 2
ingredients:
  tinned chickpeas (drained): 340 g
  radishes: 100 g
  garlic clove: 1
  lemon: 1
  olive oil: 4 tsp
  ground cumin: 1.5 tsp
  fresh parsley: 15 g
  sumac: 0.5 tsp
steps:
  - Rinse the chickpeas, cover with water and simmer for 10 minutes, until they crush easily.
  - Grate the garlic into a bowl and stir in the lemon juice, cumin and half the oil.
  - Add the drained chickpeas with a small ladleful of their water and crush about a third, so the rest sit in a thick sauce.
  - Serve warm with the chopped parsley, sumac, remaining oil and quartered radishes.
illustration: { layout: salad, blended: [] }
