title: Mini berry trifles
mealType: snack
cuisine: British
prepMinutes: 75
servings: 4
ingredients:
  frozen mixed berries: 240 g
  semi-skimmed milk: 250 ml
  0% Greek yogurt: 120 g
  egg: 2
  ground almonds: 40 g
  cornflour: 1 tbsp
  maple syrup: 1 tbsp
  vanilla extract: 1 tsp
  flaked almonds: 10 g
steps:
  - Heat the oven to 180 °C (160 °C fan). Whisk half the eggs with half the syrup until tripled in volume. Fold in the ground almonds and bake in a small lined tin for 12 minutes.
  - Whisk the remaining egg and syrup with the cornflour, vanilla and milk. Stir over a low heat for 6 minutes, until thick.
  - Simmer the berries for 3 minutes. Cube the sponge and layer in glasses with the berries, then the custard.
  - Chill for 45 minutes and top with the yogurt and flaked almonds.
illustration: { layout: yogurt_bowl, blended: [semi-skimmed milk, 0% Greek yogurt] }
