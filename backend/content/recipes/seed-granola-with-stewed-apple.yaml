title: Seed granola with stewed apple
mealType: breakfast
cuisine: Everyday
prepMinutes: 40
servings: 4
ingredients:
  apple: 4
  gluten-free oats: 80 g
  pumpkin seeds: 50 g
  sunflower seeds: 50 g
  sesame seeds: 20 g
  tahini: 20 g
  maple syrup: 2 tsp
  ground ginger: 1 tsp
  ground cloves: 0.125 tsp
steps:
  - Heat the oven to 170 °C (150 °C fan). Loosen the tahini with the syrup, ginger and 2 tbsp hot water, then rub through the oats and seeds.
  - Spread on a lined tray and bake for 22 minutes, stirring once, until golden. Cool to crisp.
  - Meanwhile, core and chop the apples. Stew, covered, with the cloves and 100 ml water over a low heat for 15 minutes, until collapsing.
  - Serve the apple warm or cold under the granola.
illustration: { layout: yogurt_bowl, blended: [apple] }
