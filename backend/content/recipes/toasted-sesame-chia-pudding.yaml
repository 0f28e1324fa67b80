title: Toasted sesame chia pudding
mealType: snack
cuisine: Japanese
prepMinutes: 130
servings: 2
ingredients:
  chia seeds: 30 g
  unsweetened soya milk: 220 ml
  sesame seeds: 15 g
  clementine: 1
  maple syrup: 1.5 tsp
  vanilla extract: 0.5 tsp
steps:
  - Toast the sesame seeds in a dry pan over a medium heat for 3 minutes, until deep gold. Save a pinch and grind the rest in a mortar until damp and sandy.
  - Whisk with the soya milk, syrup, vanilla and chia. Wait 5 minutes and whisk again to break up clumps.
  - Chill in small glasses for 2 hours, until set. Top with clementine segments and the reserved sesame.
illustration: { layout: yogurt_bowl, blended: [chia seeds, unsweetened soya milk, sesame seeds] }
