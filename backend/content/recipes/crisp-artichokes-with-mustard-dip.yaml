title: Crisp artichokes with mustard dip
mealType: snack
cuisine: French
prepMinutes: 35
servings: 3
ingredients:
  tinned artichoke hearts (drained): 240 g
  polenta: 20 g
  olive oil: 2 tbsp
  Dijon mustard: 1 tsp
  shallot: 0.5
  lemon: 0.5
  dried thyme: 0.5 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Rinse and halve the artichokes and press them dry in a tea towel.
  - Toss with half the oil, then with the polenta, thyme and pepper. Roast cut side down for 22 minutes, turning once, until the edges are brown and crisp.
  - Whisk the mustard with the lemon juice and remaining oil until thick. Add the very finely chopped shallot and serve for dipping.
illustration: { layout: snack_plate, blended: [] }
