title: Gambas al ajillo
mealType: snack
cuisine: Spanish
prepMinutes: 10
servings: 2
ingredients:
  raw peeled prawns: 180 g
  garlic clove: 4
  olive oil: 4 tsp
  chilli flakes: 0.25 tsp
  smoked paprika: 0.25 tsp
  fresh parsley: 6 g
  lemon: 0.25
  salt: 0.125 tsp
steps:
  - Pat the prawns dry and toss with the salt. Slice the garlic thinly.
  - Warm the oil, garlic and chilli in a small frying pan over a medium-low heat for 2 minutes, until the garlic is pale gold.
  - Turn the heat up, add the prawns and cook for 1–2 minutes a side, until pink and opaque.
  - Stir in the paprika and chopped parsley, squeeze over the lemon and serve sizzling.
illustration: { layout: snack_plate, blended: [] }
