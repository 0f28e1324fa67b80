title: Chilli prawn spaghetti
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat spaghetti: 130 g
  raw peeled prawns: 220 g
  cherry tomatoes: 250 g
  rocket: 60 g
  red chilli: 2
  garlic clove: 3
  lemon: 1
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Boil the spaghetti for 10 minutes until just firm and drain, keeping a little of the water.
  - Meanwhile, finely chop the chillies and garlic and fry in the oil over a medium heat for 1 minute. Add the halved tomatoes and salt and cook for 4 minutes until slumped.
  - Add the prawns and cook for 3 minutes until pink and opaque.
  - Toss with the pasta, lemon zest and juice and a splash of the water. Fold in the rocket just before serving.
illustration: { layout: noodles, blended: [] }
