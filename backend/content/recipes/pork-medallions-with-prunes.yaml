title: Pork medallions with prunes
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  pork fillet: 280 g
  prunes: 50 g
  Savoy cabbage: 300 g
  tinned cannellini beans (drained): 160 g
  shallot: 2
  dry white wine: 100 ml
  half-fat crème fraîche: 40 g
  dried thyme: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Warm the halved prunes in the wine. Cut the pork into 2 cm rounds, flatten slightly and season with the salt and thyme.
  - Fry in the oil over a medium-high heat for 3 minutes a side until cooked through, then lift out.
  - Soften the chopped shallots for 2 minutes, add the prunes and wine and boil for 2 more. Stir in the crème fraîche and return the pork.
  - Meanwhile, simmer the shredded cabbage with the beans and a splash of water, covered, for 5 minutes. Drain and serve under the pork.
illustration: { layout: plate, blended: [] }
