title: Fromage blanc with red fruits
mealType: breakfast
cuisine: French
prepMinutes: 18
servings: 2
ingredients:
  quark: 350 g
  half-fat crème fraîche: 40 g
  strawberries: 150 g
  raspberries: 100 g
  cherries: 100 g
  flaked almonds: 25 g
  vanilla extract: 1 tsp
  lemon: 0.25
steps:
  - Quarter the strawberries and stone and halve the cherries. Toss with the raspberries and lemon juice, bruising them slightly, and leave for 10 minutes.
  - Whisk the quark, crème fraîche and vanilla for a minute, until light and smooth.
  - Toast the almonds in a dry pan over a medium heat for 2 minutes.
  - Spoon the whipped mixture into bowls and top with the fruit, its juices and the almonds.
illustration: { layout: yogurt_bowl, blended: [quark, half-fat crème fraîche] }
