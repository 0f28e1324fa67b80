title: Grilled peaches with almond crumb
mealType: snack
cuisine: Italian
prepMinutes: 15
servings: 2
ingredients:
  peach: 2
  ground almonds: 20 g
  flaked almonds: 8 g
  ricotta: 50 g
  soft brown sugar: 1 tsp
  vanilla extract: 0.5 tsp
steps:
  - Heat the grill to medium-high. Halve and stone the peaches and grill, cut side up, for 5 minutes, until softening.
  - Rub the ground almonds with the sugar, vanilla and a few drops of water to make crumbs. Mix in the flaked almonds and heap into the hollows.
  - Grill for 2 minutes more, watching closely, until golden. Serve with the ricotta.
illustration: { layout: stuffed, blended: [ground almonds] }
