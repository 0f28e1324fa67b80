title: Fish tacos with lime slaw
mealType: dinner
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 280 g
  corn tortilla: 6
  red cabbage: 200 g
  avocado: 0.5
  jalapeño: 1
  fresh coriander: 15 g
  lime: 2
  smoked paprika: 1.5 tsp
  ground cumin: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Shred the cabbage finely and scrunch with half the salt and most of the lime juice. Toss with the chopped jalapeño and coriander.
  - Cut the cod into fingers and dust with the paprika, cumin and remaining salt.
  - Fry in the oil over a medium-high heat for 2–3 minutes a side until crusted and flaking.
  - Heat the tortillas in a dry pan for 20 seconds a side. Fill with the slaw, fish and sliced avocado and sprinkle with the last of the lime juice.
illustration: { layout: tacos, blended: [] }
