title: Sardines and tomatoes on toast
mealType: breakfast
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  tinned sardines (drained): 160 g
  slice of wholemeal bread: 3
  cherry tomatoes: 200 g
  shallot: 1
  fresh parsley: 5 g
  olive oil: 1 tsp
  red wine vinegar: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the shallot very thinly and leave it in the vinegar to soften.
  - Heat the grill to high and toast the bread on one side.
  - Turn it over and cover right to the edges with the split sardines and halved tomatoes. Trickle with the oil and grill for 3 minutes, until the tomatoes blister.
  - Top with the shallot, chopped parsley and pepper.
illustration: { layout: toast, blended: [] }
