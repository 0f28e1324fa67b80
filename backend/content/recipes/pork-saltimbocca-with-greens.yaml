title: Pork saltimbocca with greens
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  pork fillet: 260 g
  Serrano ham: 25 g
  spring greens: 250 g
  tinned cannellini beans (drained): 200 g
  dry white wine: 80 ml
  dried sage: 1 tsp
  garlic clove: 2
  lemon: 0.5
  olive oil: 4 tsp
steps:
  - Cut the pork into thick slices and bat out to 5 mm. Sprinkle with the sage and press a piece of ham on to each.
  - Sizzle the sliced garlic in half the oil, add the shredded greens, beans and a splash of water, cover and cook over a medium heat for 5 minutes.
  - Fry the pork in the remaining oil over a medium-high heat, ham side first, for 2 minutes a side until cooked through. Lift out.
  - Boil the wine in the pan for 1 minute, add the lemon juice and pour over the pork and greens.
illustration: { layout: plate, blended: [] }
