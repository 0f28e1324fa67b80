title: Sea bass with asparagus and new potatoes
mealType: dinner
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 260 g
  new potatoes: 320 g
  asparagus: 250 g
  frozen peas: 100 g
  olive oil: 4 tsp
  lemon: 1
  fresh chives: 10 g
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Halve the potatoes and boil for 12 minutes, adding the trimmed asparagus and the peas for the last 3.
  - Meanwhile, dry the fish, score the skin and season with half the salt. Fry skin down in half the oil over a medium-high heat for 4 minutes, pressing it flat, then turn for 1 minute until opaque.
  - Drain the vegetables and toss with the remaining oil and salt, the pepper, lemon zest and snipped chives.
  - Lay the fish on top, crisp side up, and squeeze over the lemon.
illustration: { layout: plate, blended: [] }
