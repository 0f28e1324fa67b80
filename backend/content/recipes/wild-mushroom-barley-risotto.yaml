title: Wild mushroom barley risotto
mealType: dinner
cuisine: Italian
prepMinutes: 60
servings: 2
ingredients:
  pearl barley: 120 g
  oyster mushrooms: 200 g
  chestnut mushrooms: 150 g
  dried porcini mushrooms: 10 g
  shallot: 2
  reduced-salt vegetable stock: 300 ml
  dry white wine: 75 ml
  light soft cheese: 50 g
  garlic clove: 2
  fresh thyme: 3 g
  olive oil: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Soak the porcini in 400 ml boiling water for 10 minutes. Meanwhile, soften the chopped shallots in half the oil over a medium heat, then add the barley and wine and stir until absorbed.
  - Add the chopped porcini, their strained liquid and the stock. Simmer for 40 minutes, stirring often and adding water if dry, until tender but chewy.
  - Tear the fresh mushrooms and fry in the remaining oil over a high heat for 6 minutes, adding the chopped garlic and thyme at the end.
  - Beat the cheese and pepper into the barley and top with the mushrooms.
illustration: { layout: pilaf, blended: [] }
