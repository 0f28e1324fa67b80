title: Bean chilli with cornbread topping
mealType: dinner
cuisine: American
prepMinutes: 55
servings: 4
ingredients:
  tinned black beans (drained): 300 g
  tinned kidney beans (drained): 240 g
  tinned chopped tomatoes: 600 g
  red pepper: 2
  onion: 1
  polenta: 110 g
  buttermilk: 150 ml
  egg: 1
  jalapeño: 1
  baking powder: 1 tsp
  ground cumin: 2 tsp
  smoked paprika: 2 tsp
  rapeseed oil: 2 tbsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Soften the diced onion and peppers in half the oil in an ovenproof pan over a medium heat for 8 minutes.
  - Add the cumin and paprika, then the tomatoes, all the beans and 100 ml water. Simmer for 12 minutes.
  - Whisk the polenta and baking powder with the buttermilk, egg and remaining oil. Stand for 5 minutes to thicken.
  - Spoon over the chilli, dot with the sliced jalapeño and bake for 22 minutes until golden and springy.
illustration: { layout: gratin, blended: [polenta, buttermilk, egg] }
