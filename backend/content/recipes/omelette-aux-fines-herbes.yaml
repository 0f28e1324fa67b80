title: Omelette aux fines herbes
mealType: breakfast
cuisine: French
prepMinutes: 10
servings: 1
ingredients:
  egg: 3
  fresh chives: 4 g
  fresh parsley: 4 g
  fresh tarragon: 2 g
  mixed salad leaves: 40 g
  slice of wholemeal bread: 1
  olive oil: 1.5 tsp
  red wine vinegar: 0.5 tsp
  black pepper: 0.125 tsp
steps:
  - Chop the herbs finely and beat them into the eggs with the pepper.
  - Heat two-thirds of the oil in a small non-stick pan over a medium-high heat. Add the eggs and stir briskly for 30 seconds, then leave for 30 seconds more, until just set.
  - Roll the omelette on to a warm plate.
  - Dress the leaves with the vinegar and remaining oil and serve alongside, with the toasted bread.
illustration: { layout: omelette, blended: [egg] }
