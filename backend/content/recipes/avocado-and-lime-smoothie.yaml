title: Avocado and lime smoothie
mealType: breakfast
cuisine: Vietnamese
prepMinutes: 5
servings: 2
ingredients:
  avocado: 1
  unsweetened soya milk: 400 ml
  silken tofu: 150 g
  banana: 1
  lime: 1
  honey: 1 tsp
steps:
  - Halve and stone the avocado and scoop the flesh into a blender.
  - Add the drained tofu, sliced banana, soya milk and honey, then finely grate in half the lime zest and squeeze in all the juice.
  - Blend on high with a handful of ice cubes for a minute, until velvety and thick enough to need a spoon.
  - Divide between glasses and grate the remaining zest over.
illustration: { layout: smoothie, blended: [avocado, unsweetened soya milk, silken tofu, banana] }
