title: Wholemeal crêpes with orange
mealType: breakfast
cuisine: French
prepMinutes: 40
servings: 2
ingredients:
  wholemeal flour: 70 g
  egg: 2
  semi-skimmed milk: 180 ml
  orange: 2
  quark: 120 g
  rapeseed oil: 2 tsp
  ground cinnamon: 0.25 tsp
steps:
  - Whisk the flour, eggs and milk with the grated zest of half the oranges. Rest for 20 minutes.
  - Cut the peel and pith from the oranges, slice into rounds and warm gently with the cinnamon for 2 minutes.
  - Wipe a non-stick pan with the oil and set over a medium-high heat. Swirl in a thin layer of batter and cook for a minute on each side. Repeat.
  - Spread with the quark, fold into quarters and spoon the oranges over.
illustration: { layout: pancakes, blended: [wholemeal flour, egg, semi-skimmed milk] }
