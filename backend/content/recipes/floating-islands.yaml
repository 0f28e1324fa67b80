title: Floating islands
mealType: snack
cuisine: French
prepMinutes: 60
servings: 4
ingredients:
  semi-skimmed milk: 400 ml
  egg: 2
  soft brown sugar: 3.5 tsp
  cornflour: 2 tsp
  vanilla extract: 2 tsp
  flaked almonds: 15 g
steps:
  - Separate the eggs. Whisk the whites to soft peaks, add half the sugar and whisk until stiff.
  - Poach large spoonfuls in barely simmering water for 3 minutes a side, until firm. Drain on a tea towel.
  - Whisk the yolks with the cornflour, vanilla, milk and remaining sugar. Stir over a low heat for 8 minutes, until it coats the spoon, then chill in bowls for 30 minutes.
  - Toast the almonds in a dry pan. Float the meringues on the custard and scatter the almonds over.
illustration: { layout: yogurt_bowl, blended: [semi-skimmed milk, egg] }
