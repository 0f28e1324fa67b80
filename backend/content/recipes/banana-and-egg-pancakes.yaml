title: Banana and egg pancakes
mealType: breakfast
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  banana: 2
  egg: 4
  ground flaxseed: 20 g
  strawberries: 120 g
  rapeseed oil: 1 tsp
  ground cinnamon: 0.5 tsp
steps:
  - Mash the bananas until almost liquid. Beat in the eggs, flaxseed and cinnamon and leave for 3 minutes to thicken.
  - Brush a non-stick pan with the oil and set over a medium-low heat.
  - Drop in tablespoonfuls, keeping them small as they are delicate. Cook for 2 minutes, until set at the edges, then turn carefully and cook for 1 minute.
  - Serve stacked, with the sliced strawberries.
illustration: { layout: pancakes, blended: [banana, egg, ground flaxseed] }
