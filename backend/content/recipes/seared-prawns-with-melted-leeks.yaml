title: Seared prawns with melted leeks
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 260 g
  leek: 3
  tinned butter beans (drained): 200 g
  half-fat crème fraîche: 40 g
  dry white wine: 50 ml
  lemon: 0.5
  fresh chives: 8 g
  olive oil: 4 tsp
  cayenne pepper: 0.125 tsp
steps:
  - Halve the leeks lengthways, wash and slice very finely. Cook in half the oil with the wine, covered, over a medium heat for 10 minutes until completely soft.
  - Fold in the beans and crème fraîche and warm for 2 minutes.
  - Dry the prawns and dust with the cayenne. Sear in the remaining oil in a very hot pan for 90 seconds a side until pink and opaque, then squeeze in the lemon.
  - Pile on to the leeks and shower with snipped chives.
illustration: { layout: plate, blended: [] }
