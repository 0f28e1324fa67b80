title: Strawberry silken tofu smoothie
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  strawberries: 300 g
  silken tofu: 300 g
  unsweetened soya milk: 250 ml
  gluten-free oats: 30 g
  dates: 20 g
  chia seeds: 15 g
  vanilla extract: 1 tsp
steps:
  - Chop the dates and soak them in 3 tbsp boiling water for 5 minutes.
  - Hull and halve the strawberries and drain the tofu.
  - Blend the dates and their water with the oats, chia seeds and soya milk for 30 seconds.
  - Add the strawberries, tofu and vanilla and blend on high for another minute, until silky. Serve cold, in tall glasses.
illustration: { layout: smoothie, blended: [strawberries, silken tofu, unsweetened soya milk, gluten-free oats, dates] }
