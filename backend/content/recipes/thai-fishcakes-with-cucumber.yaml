title: Thai fishcakes with cucumber
mealType: snack
cuisine: Thai
prepMinutes: 20
servings: 4
ingredients:
  cod fillet: 320 g
  cucumber: 0.5
  green beans: 60 g
  Thai red curry paste: 4 tsp
  cornflour: 1 tbsp
  makrut lime leaf: 3
  fish sauce: 0.5 tsp
  rapeseed oil: 1 tbsp
  rice vinegar: 2 tbsp
  shallot: 1
steps:
  - Thinly slice the cucumber and shallot and toss with the vinegar.
  - Blend the skinned cod, curry paste, cornflour and fish sauce to a sticky, springy paste. Slice the beans and lime leaves very finely and mix them in.
  - With wet hands, shape into small, flat cakes. Fry in the oil over a medium heat for 3 minutes a side, until browned and cooked through. Serve with the cucumber.
illustration: { layout: patties, blended: [cod fillet, Thai red curry paste] }
