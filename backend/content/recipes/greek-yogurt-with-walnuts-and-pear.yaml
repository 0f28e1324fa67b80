title: Greek yogurt with walnuts and pear
mealType: breakfast
cuisine: Greek
prepMinutes: 10
servings: 2
ingredients:
  low-fat Greek yogurt: 350 g
  pear: 1.5
  walnuts: 35 g
  honey: 1 tsp
  ground cinnamon: 0.25 tsp
steps:
  - Break the walnuts into pieces and toast in a dry pan over a medium heat for 3 minutes, until fragrant.
  - Take off the heat, add the honey and cinnamon and stir to coat. Tip on to a plate to cool.
  - Core the pears and slice them thinly, leaving the skin on.
  - Spoon the yogurt into bowls, fan the pear over it and scatter with the sticky walnuts.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt] }
