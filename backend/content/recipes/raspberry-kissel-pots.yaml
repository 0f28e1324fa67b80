title: Raspberry kissel pots
mealType: snack
cuisine: Polish
prepMinutes: 80
servings: 4
ingredients:
  frozen raspberries: 400 g
  low-fat Greek yogurt: 160 g
  cornflour: 2 tbsp
  honey: 2.5 tsp
  vanilla extract: 0.5 tsp
steps:
  - Simmer the raspberries with 200 ml water over a medium heat for 5 minutes, crushing them as they soften.
  - Mix the cornflour with a little cold water, pour it in and stir for 2 minutes, until thick and clear. Take off the heat and add the honey.
  - Pour into small heatproof glasses and chill for 1 hour, until softly set. Stir the vanilla into the yogurt and spoon on top.
illustration: { layout: yogurt_bowl, blended: [frozen raspberries] }
