title: Mozzarella, peach and lentil salad
mealType: lunch
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  tinned green lentils (drained): 260 g
  peach: 2
  reduced-fat mozzarella: 80 g
  rocket: 50 g
  fresh basil: 10 g
  shallot: 1
  olive oil: 4 tsp
  balsamic vinegar: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Stone the peaches, cut into thick wedges and brush with a little of the oil. Griddle over a high heat for 2 minutes a side until marked.
  - Rinse and drain the lentils, then mix with the finely chopped shallot, vinegar and remaining oil.
  - Spread over the rocket and tuck in the warm peaches.
  - Tear the mozzarella and basil over the top and finish with the pepper.
illustration: { layout: salad, blended: [] }
