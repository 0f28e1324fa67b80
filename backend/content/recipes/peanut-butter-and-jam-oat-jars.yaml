title: Peanut butter and jam oat jars
mealType: breakfast
cuisine: American
prepMinutes: 495
servings: 2
ingredients:
  porridge oats: 70 g
  semi-skimmed milk: 260 ml
  strawberries: 200 g
  peanut butter: 35 g
  chia seeds: 15 g
  unsalted peanuts: 10 g
  vanilla extract: 0.5 tsp
steps:
  - For the jam, chop the strawberries and cook over a medium heat for 5 minutes, mashing as they soften. Stir in the chia seeds and leave to cool.
  - Loosen the peanut butter with a little of the milk, then whisk in the rest with the vanilla and oats.
  - Spoon alternate layers of oats and jam into jars. Cover and chill for 8 hours.
  - Top with the chopped peanuts to serve.
illustration: { layout: porridge, blended: [porridge oats, peanut butter, semi-skimmed milk] }
