title: Seared lamb with cherries
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  lean lamb leg: 280 g
  frozen cherries: 150 g
  tinned green lentils (drained): 240 g
  watercress: 60 g
  shallot: 1
  red wine: 80 ml
  balsamic vinegar: 2 tsp
  fresh thyme: 3 g
  olive oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the lamb into thick steaks and rub with the salt, pepper and half the oil. Sear over a high heat for 3 minutes a side for pink meat, then rest.
  - Turn the heat to medium and soften the finely chopped shallot. Add the wine, cherries, thyme leaves and vinegar and bubble for 5 minutes until syrupy.
  - Warm the lentils in the remaining oil and a splash of water, then fold in the watercress.
  - Slice the lamb, lay it on the lentils and spoon over the cherries.
illustration: { layout: plate, blended: [] }
