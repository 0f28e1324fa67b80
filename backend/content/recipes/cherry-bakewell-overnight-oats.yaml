title: Cherry Bakewell overnight oats
mealType: breakfast
cuisine: British
prepMinutes: 490
servings: 2
ingredients:
  porridge oats: 65 g
  frozen cherries: 160 g
  skyr: 150 g
  unsweetened almond milk: 200 ml
  ground almonds: 25 g
  flaked almonds: 15 g
  vanilla extract: 1 tsp
steps:
  - Mix the oats, ground almonds, almond milk, vanilla and half the skyr.
  - Put the cherries, still frozen, in the bottom of jars and spoon the oats over them. Spread the remaining skyr on top like icing.
  - Cover and chill for 8 hours, so the cherries thaw into a juicy layer.
  - Toast the flaked almonds in a dry pan over a medium heat for 2 minutes and scatter over.
illustration: { layout: porridge, blended: [porridge oats, ground almonds, unsweetened almond milk, skyr] }
