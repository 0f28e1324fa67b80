title: Spaghetti with garlic and broccoli
mealType: lunch
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  wholewheat spaghetti: 120 g
  broccoli: 350 g
  garlic clove: 4
  red chilli: 1
  flaked almonds: 20 g
  lemon: 0.5
  olive oil: 5 tsp
  salt: 0.25 tsp
steps:
  - Boil the spaghetti for 10 minutes, adding the broccoli, cut into small florets, for the last 5. Save a mug of the water and drain.
  - Meanwhile, warm the sliced garlic, chilli and almonds in the oil over a low heat for 4 minutes until pale gold.
  - Add the pasta, broccoli, salt and a good splash of the water. Toss over a high heat for 1 minute until the florets break down and cling.
  - Finish with the lemon zest and juice.
illustration: { layout: noodles, blended: [] }
