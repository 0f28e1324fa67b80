title: Stuffed squid in tomato sauce
mealType: dinner
cuisine: Italian
prepMinutes: 65
servings: 2
ingredients:
  squid: 360 g
  tinned chopped tomatoes: 400 g
  frozen peas: 180 g
  wholemeal breadcrumbs: 60 g
  dry white wine: 75 ml
  garlic clove: 3
  fresh parsley: 20 g
  capers: 2 tsp
  lemon: 0.5
  olive oil: 4 tsp
steps:
  - Chop the squid tentacles and fry with half the chopped garlic in half the oil for 2 minutes. Mix with the breadcrumbs, lemon zest and juice and the chopped parsley and capers.
  - Fill the tubes only two-thirds full and close with cocktail sticks.
  - Brown in the remaining oil over a medium-high heat. Add the rest of the garlic, the wine and tomatoes, cover and simmer gently for 35 minutes until tender.
  - Add the peas for 5 minutes more. Remove the sticks and slice the squid over the sauce.
illustration: { layout: stuffed, blended: [tinned chopped tomatoes] }
