title: Cretan dakos
mealType: lunch
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  slice of rye bread: 4
  tomato: 4
  ricotta: 60 g
  feta: 25 g
  black olives: 15 g
  cucumber: 0.5
  olive oil: 5 tsp
  dried oregano: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Dry the bread under a low grill for 5 minutes a side until as hard as a rusk.
  - Meanwhile, halve the tomatoes and grate them coarsely, discarding the skins. Stir in the pepper and half the oil.
  - Spoon the tomato over the rusks and leave for 3 minutes to soak in.
  - Crumble the feta and ricotta together and pile on top. Add the sliced olives, oregano and remaining oil, and serve with wedges of cucumber.
illustration: { layout: toast, blended: [tomato] }
