title: Vanilla rice pudding pots
mealType: snack
cuisine: British
prepMinutes: 65
servings: 4
ingredients:
  short-grain brown rice: 70 g
  unsweetened soya milk: 500 ml
  raspberries: 120 g
  maple syrup: 1 tbsp
  vanilla extract: 2 tsp
  ground nutmeg: 0.125 tsp
steps:
  - Boil the rice in plenty of water for 25 minutes, then drain.
  - Return it to the pan with the soya milk and simmer over a low heat for 30 minutes, stirring often, until thick and the grains have burst.
  - Stir in the syrup and vanilla, spoon into pots and top with the nutmeg and raspberries. Eat warm, or chill within an hour and eat by the next day.
illustration: { layout: porridge, blended: [short-grain brown rice, unsweetened soya milk] }
