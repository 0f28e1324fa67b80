title: Buckwheat porridge with plums
mealType: breakfast
cuisine: Polish
prepMinutes: 20
servings: 2
ingredients:
  buckwheat: 90 g
  plum: 3
  hemp seeds: 30 g
  poppy seeds: 10 g
  ground cinnamon: 0.5 tsp
  vanilla extract: 1 tsp
steps:
  - Rinse the buckwheat and simmer, covered, in 400 ml water for 14 minutes, until very soft.
  - Meanwhile, stone and quarter the plums. Cook them with the cinnamon and a splash of water over a medium heat for 6 minutes, until slumped and juicy.
  - Beat the hemp seeds and vanilla into the buckwheat, crushing some of the grains and loosening with hot water if needed.
  - Top with the plums and poppy seeds.
illustration: { layout: porridge, blended: [buckwheat] }
