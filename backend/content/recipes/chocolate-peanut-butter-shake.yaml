title: Chocolate peanut butter shake
mealType: breakfast
cuisine: American
prepMinutes: 5
servings: 2
ingredients:
  semi-skimmed milk: 350 ml
  banana: 1
  0% Greek yogurt: 150 g
  peanut butter: 40 g
  cocoa powder: 2 tbsp
  oat bran: 20 g
  vanilla extract: 1 tsp
steps:
  - Pour the milk into a blender first, so that nothing sticks to the base.
  - Add the yogurt, sliced banana, peanut butter, cocoa, oat bran and vanilla and blend on high for 45 seconds.
  - Scrape down the sides, drop in a handful of ice cubes and blend again until thick and frothy.
  - Pour into chilled glasses and serve straight away.
illustration: { layout: smoothie, blended: [cocoa powder, semi-skimmed milk, peanut butter, banana, 0% Greek yogurt] }
