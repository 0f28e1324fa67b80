title: Balsamic shallots with ricotta
mealType: snack
cuisine: Italian
prepMinutes: 35
servings: 4
ingredients:
  shallot: 10
  ricotta: 100 g
  pine nuts: 16 g
  balsamic vinegar: 2 tbsp
  olive oil: 2 tsp
  fresh thyme: 2 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Peel the shallots and halve them through the root. Toast the pine nuts in a dry frying pan over a medium heat for 2 minutes and tip them out.
  - Add the oil and brown the shallots, cut side down, for 5 minutes.
  - Add the vinegar, thyme leaves, salt and water to come halfway up. Cover and simmer for 12 minutes, until tender, then uncover and boil down to a glaze.
  - Beat the ricotta with the pepper, spread on small plates and top with the warm shallots and pine nuts.
illustration: { layout: snack_plate, blended: [] }
