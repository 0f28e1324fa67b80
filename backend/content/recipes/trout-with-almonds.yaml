title: Trout with almonds
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  trout fillet: 260 g
  flaked almonds: 30 g
  green beans: 280 g
  new potatoes: 250 g
  butter: 8 g
  olive oil: 2 tsp
  lemon: 1
  fresh parsley: 10 g
  salt: 0.25 tsp
steps:
  - Slice the potatoes thickly and boil for 12 minutes, with the trimmed beans added for the last 5.
  - Meanwhile, dry and salt the trout. Fry skin down in the oil over a medium-high heat for 3 minutes, turn for 1 minute until just opaque and lift on to plates.
  - Lower the heat, add the butter and almonds and stir for 2 minutes until golden. Add the lemon juice and chopped parsley.
  - Spoon over the trout and serve with the beans and potatoes.
illustration: { layout: plate, blended: [] }
