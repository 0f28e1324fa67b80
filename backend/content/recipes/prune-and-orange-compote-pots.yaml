title: Prune and orange compote pots
mealType: breakfast
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  prunes: 60 g
  orange: 1
  low-fat Greek yogurt: 320 g
  almonds: 25 g
  cardamom pod: 2
  bay leaf: 1
steps:
  - Halve the prunes and put in a small pan with the bruised cardamom, bay leaf, a strip of orange zest and 150 ml water.
  - Simmer gently for 10 minutes, until plump and syrupy. Cool for 20 minutes, then remove the spices and zest.
  - Peel and chop the orange and stir it in.
  - Layer with the yogurt in glasses and top with the chopped almonds.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt] }
