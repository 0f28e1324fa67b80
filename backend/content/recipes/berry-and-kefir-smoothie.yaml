title: Berry and kefir smoothie
mealType: breakfast
cuisine: Everyday
prepMinutes: 5
servings: 2
ingredients:
  kefir: 500 ml
  frozen mixed berries: 200 g
  banana: 0.5
  porridge oats: 25 g
  ground flaxseed: 25 g
  vanilla extract: 0.5 tsp
steps:
  - Put the oats and flaxseed in a blender and whizz for 15 seconds, to a fine powder.
  - Add the kefir, sliced banana, vanilla and berries, straight from the freezer.
  - Blend on high for a minute, until smooth and deep purple, adding a splash of cold water if the blades stick.
  - Pour into tall glasses and drink soon, as it thickens on standing.
illustration: { layout: smoothie, blended: [kefir, frozen mixed berries, banana, porridge oats, ground flaxseed] }
