title: Esquites
mealType: snack
cuisine: Mexican
prepMinutes: 15
servings: 2
ingredients:
  frozen sweetcorn: 170 g
  feta: 20 g
  0% Greek yogurt: 40 g
  spring onion: 2
  jalapeño: 1
  lime: 0.5
  rapeseed oil: 1 tsp
  fresh coriander: 5 g
  chilli powder: 0.25 tsp
steps:
  - Rinse the sweetcorn under warm water to thaw it and pat dry. Slice the spring onions and finely chop the jalapeño.
  - Heat the oil in a frying pan over a high heat. Fry the corn for 6 minutes, stirring rarely, until well browned. Add the onions and jalapeño for the last minute.
  - Off the heat, stir in the yogurt, lime juice and chopped coriander. Spoon into cups, crumble over the feta and dust with the chilli powder.
illustration: { layout: salad, blended: [] }
