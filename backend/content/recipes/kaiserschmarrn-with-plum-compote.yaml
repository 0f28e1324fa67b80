title: Kaiserschmarrn with plum compote
mealType: breakfast
cuisine: Austrian
prepMinutes: 30
servings: 2
ingredients:
  egg: 3
  wholemeal flour: 65 g
  semi-skimmed milk: 120 ml
  plum: 4
  butter: 8 g
  soft brown sugar: 1 tsp
  vanilla extract: 1 tsp
  ground cinnamon: 0.5 tsp
steps:
  - Stone and quarter the plums and stew gently with the cinnamon and 4 tbsp water for 10 minutes.
  - Separate the eggs. Beat the yolks with the flour, milk and vanilla, then fold in the stiffly whisked whites.
  - Melt half the butter in a large pan over a medium-low heat. Add the batter, cover and cook for 6 minutes, then quarter, flip and cook for 3 more.
  - Tear into pieces, toss with the sugar and remaining butter until golden and serve with the plums.
illustration: { layout: scramble, blended: [egg, wholemeal flour, semi-skimmed milk] }
