title: Bavette with shallots and chicory
mealType: dinner
cuisine: French
prepMinutes: 25
servings: 2
ingredients:
  lean beef steak: 280 g
  shallot: 5
  head of chicory: 3
  new potatoes: 260 g
  red wine: 80 ml
  red wine vinegar: 1 tbsp
  Dijon mustard: 1 tsp
  olive oil: 5 tsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes thickly and boil for 11 minutes.
  - Meanwhile, season the steak with the salt and pepper and sear in a little of the oil over a high heat for 2 minutes a side. Rest on a plate.
  - Add half the remaining oil and the thinly sliced shallots and cook over a medium heat for 6 minutes. Add the wine and reduce to a glaze.
  - Toss the chicory leaves and drained potatoes with the mustard, vinegar and last of the oil. Slice the steak across the grain and heap with the shallots.
illustration: { layout: plate, blended: [] }
