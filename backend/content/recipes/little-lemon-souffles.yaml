title: Little lemon soufflés
mealType: snack
cuisine: French
prepMinutes: 30
servings: 4
ingredients:
  egg: 3
  quark: 150 g
  lemon: 1
  soft brown sugar: 3.25 tsp
  cornflour: 1 tbsp
  ground almonds: 12 g
  butter: 5 g
  vanilla extract: 1 tsp
steps:
  - Heat the oven and a tray to 190 °C (170 °C fan). Grease ramekins with the butter and coat with the almonds.
  - Separate the eggs. Beat the yolks with the quark, cornflour, vanilla, all the lemon zest and half the juice.
  - Whisk the whites to soft peaks, whisk in the sugar and fold gently into the lemon mixture.
  - Fill the ramekins, run a thumb around each rim and bake on the hot tray for 12–14 minutes, until tall and golden. Serve immediately.
illustration: { layout: muffins, blended: [egg, quark] }
