title: Home-made beans on toast
mealType: breakfast
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  tinned haricot beans (drained): 240 g
  passata: 200 g
  slice of wholemeal bread: 2
  shallot: 1
  olive oil: 2 tsp
  smoked paprika: 0.5 tsp
  Dijon mustard: 1 tsp
  cider vinegar: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Chop the shallot very finely and soften it in the oil over a medium heat for 4 minutes.
  - Stir in the paprika, then the passata, mustard, vinegar and 4 tbsp water.
  - Add the rinsed beans and simmer for 10 minutes, crushing a few against the pan, until the sauce clings.
  - Toast the bread, spoon the beans over and finish with the pepper.
illustration: { layout: toast, blended: [passata] }
