title: Samke harra with tahini
mealType: dinner
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 280 g
  bulgur wheat: 80 g
  tahini: 40 g
  red pepper: 1
  red chilli: 2
  garlic clove: 3
  fresh coriander: 25 g
  lemon: 1
  ground cumin: 1 tsp
  olive oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Boil the bulgur for 12 minutes and drain. Whisk the tahini with the lemon juice, salt and 120 ml water.
  - Meanwhile, finely chop the pepper, chillies and garlic and fry in the oil over a medium-high heat for 4 minutes. Add the cumin and most of the chopped coriander.
  - Pour in the tahini sauce and add the cod. Cover and simmer gently for 7 minutes until the fish flakes, adding water if the sauce stiffens.
  - Serve on the bulgur with the remaining coriander.
illustration: { layout: plate, blended: [tahini] }
