title: Tuna steaks with salmoriglio
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  tuna steak: 280 g
  courgette: 2
  tinned chickpeas (drained): 200 g
  lemon: 1
  garlic clove: 1
  dried oregano: 2 tsp
  fresh parsley: 15 g
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Whisk two-thirds of the oil with the lemon juice and 2 tbsp hot water until cloudy. Add the crushed garlic, oregano, chopped parsley and salt.
  - Slice the courgettes lengthways and brush them and the tuna with the remaining oil. Griddle the courgettes over a high heat for 3 minutes a side.
  - Griddle the tuna for 2 minutes a side, or longer to cook it through.
  - Warm the chickpeas in a splash of water, drain and toss with the courgettes. Top with the fish and spoon the dressing over everything.
illustration: { layout: plate, blended: [] }
