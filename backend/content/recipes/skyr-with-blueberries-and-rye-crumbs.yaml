title: Skyr with blueberries and rye crumbs
mealType: breakfast
cuisine: Icelandic
prepMinutes: 15
servings: 2
ingredients:
  skyr: 380 g
  blueberries: 200 g
  slice of rye bread: 1.5
  butter: 8 g
  pumpkin seeds: 15 g
  soft brown sugar: 1 tsp
  ground cinnamon: 0.5 tsp
steps:
  - Crumble the bread finely. Fry in the butter with the pumpkin seeds, sugar and cinnamon over a medium heat for 5 minutes, until crisp, then tip out to cool.
  - Add half the blueberries and a splash of water to the pan and cook for 3 minutes, until they burst.
  - Beat the skyr until smooth and ripple the cooked berries through.
  - Top with the fresh berries and rye crumbs.
illustration: { layout: yogurt_bowl, blended: [skyr] }
