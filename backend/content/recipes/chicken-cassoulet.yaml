title: Chicken cassoulet
mealType: dinner
cuisine: French
prepMinutes: 85
servings: 4
ingredients:
  skinless boneless chicken thighs: 500 g
  tinned haricot beans (drained): 560 g
  lean back bacon: 50 g
  tinned chopped tomatoes: 400 g
  onion: 1
  carrot: 2
  garlic clove: 5
  dry white wine: 100 ml
  wholemeal breadcrumbs: 40 g
  fresh thyme: 5 g
  ground cloves: 0.125 tsp
  olive oil: 2 tbsp
steps:
  - Heat the oven to 170 °C (150 °C fan). Halve the thighs and brown in half the oil in a shallow casserole over a high heat. Lift out.
  - Dice the bacon, onion and carrots and fry over a medium heat for 7 minutes. Add the sliced garlic, thyme leaves, cloves and wine and bubble for a minute.
  - Stir in the tomatoes, beans and 250 ml water and bury the chicken among them.
  - Scatter with the breadcrumbs, drizzle with the remaining oil and bake uncovered for 1 hour until thick and crusted and the chicken is cooked through.
illustration: { layout: gratin, blended: [] }
