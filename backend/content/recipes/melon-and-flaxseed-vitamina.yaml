title: Melon and flaxseed vitamina
mealType: breakfast
cuisine: Brazilian
prepMinutes: 10
servings: 2
ingredients:
  melon: 300 g
  banana: 1
  light coconut milk: 120 ml
  gluten-free oats: 30 g
  ground flaxseed: 30 g
  hemp seeds: 20 g
  lime: 0.5
steps:
  - Stir the oats, flaxseed and hemp seeds into 200 ml cold water in a blender jug and leave to soften for 5 minutes.
  - Meanwhile, peel and deseed the melon, ideally straight from the fridge, and cut it into chunks. Slice the banana.
  - Add the fruit, coconut milk and lime juice to the jug.
  - Blend on high for a minute, until completely smooth, and pour into glasses.
illustration: { layout: smoothie, blended: [melon, banana, light coconut milk, gluten-free oats, ground flaxseed] }
