title: Pork steak with pineapple and peas
mealType: dinner
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 280 g
  pineapple: 160 g
  frozen peas: 240 g
  new potatoes: 240 g
  smoked paprika: 1 tsp
  wholegrain mustard: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Halve the potatoes and boil for 13 minutes, adding the peas for the last 3.
  - Meanwhile, rub the pork with the paprika, salt and half the oil. Griddle over a medium-high heat for 4 minutes a side until cooked through, then rest.
  - Cut the pineapple into rings and griddle for 90 seconds a side until striped.
  - Drain the vegetables and toss with the mustard and remaining oil. Serve with the pork, topped with the pineapple.
illustration: { layout: plate, blended: [] }
