title: Pistachio kulfi
mealType: snack
cuisine: Indian
prepMinutes: 350
servings: 6
ingredients:
  semi-skimmed milk: 750 ml
  pistachios: 70 g
  dates: 40 g
  honey: 1 tbsp
  cornflour: 2 tsp
  ground cardamom: 0.5 tsp
steps:
  - Simmer the milk in a wide pan over a medium-low heat for 30 minutes, stirring and scraping often, until reduced by almost half.
  - Mix the cornflour with a little water and add with the chopped dates and cardamom. Stir for 3 minutes, then cool for 10.
  - Blend with the honey and most of the pistachios. Pour into moulds and freeze for 5 hours.
  - Dip briefly in warm water, unmould and sprinkle with the remaining pistachios, chopped.
illustration: { layout: yogurt_bowl, blended: [semi-skimmed milk, pistachios, dates] }
