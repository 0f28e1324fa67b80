title: Strawberry Eton mess
mealType: snack
cuisine: British
prepMinutes: 100
servings: 4
ingredients:
  strawberries: 400 g
  low-fat Greek yogurt: 320 g
  egg: 1
  soft brown sugar: 3.5 tsp
  cornflour: 1 tsp
  vanilla extract: 1 tsp
steps:
  - Heat the oven to 110 °C (90 °C fan). Separate the egg, keeping the yolk for another dish. Whisk the white until stiff, then whisk in the sugar and cornflour until glossy.
  - Spread thinly on baking paper and bake for 1 hour, until dry. Leave in the switched-off oven for 20 minutes to crisp.
  - Crush a third of the strawberries and quarter the rest.
  - Stir the vanilla into the yogurt, fold in all the fruit and the broken meringue and serve at once.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt] }
