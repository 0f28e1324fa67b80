title: Devilled mushrooms with kidney beans
mealType: breakfast
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  portobello mushroom: 3
  tinned kidney beans (drained): 160 g
  slice of wholemeal bread: 2
  shallot: 2
  reduced-fat soured cream: 40 g
  rapeseed oil: 1 tbsp
  tomato purée: 1 tbsp
  Dijon mustard: 2 tsp
  red wine vinegar: 1 tsp
  cayenne pepper: 0.25 tsp
  fresh parsley: 5 g
steps:
  - Cut the mushrooms into thick wedges and slice the shallots. Fry both in the oil over a high heat for 7 minutes, until dark and tender.
  - Stir in the tomato purée, mustard, cayenne and vinegar, then the rinsed beans and 100 ml water. Bubble for 4 minutes, until the sauce is thick.
  - Take off the heat and stir in the soured cream.
  - Toast the bread, spoon the mixture over and sprinkle with chopped parsley.
illustration: { layout: toast, blended: [] }
