title: Buckwheat pikelets with blueberries
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  buckwheat flour: 85 g
  blueberries: 120 g
  banana: 0.5
  ground flaxseed: 20 g
  hemp seeds: 20 g
  rapeseed oil: 2 tsp
  bicarbonate of soda: 0.25 tsp
  cider vinegar: 1 tsp
  vanilla extract: 1 tsp
steps:
  - Mash the banana with the flaxseed, vanilla, vinegar and 150 ml water and leave for 3 minutes.
  - Stir in the flour and bicarbonate of soda to make a thick batter.
  - Brush a non-stick pan with the oil and set over a medium heat. Drop in spoonfuls, press a few blueberries into each and cook for 2–3 minutes a side, until springy.
  - Serve with the remaining berries and the hemp seeds.
illustration: { layout: pancakes, blended: [buckwheat flour, banana, ground flaxseed] }
