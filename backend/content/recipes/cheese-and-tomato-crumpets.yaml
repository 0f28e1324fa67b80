title: Cheese and tomato crumpets
mealType: breakfast
cuisine: British
prepMinutes: 75
servings: 2
ingredients:
  wholemeal flour: 100 g
  semi-skimmed milk: 70 ml
  reduced-fat Cheddar: 50 g
  tomato: 2
  dried yeast: 1 tsp
  baking powder: 0.5 tsp
  rapeseed oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Beat the flour and yeast with the lukewarm milk and 80 ml warm water for 2 minutes. Cover and leave for 45 minutes, until frothy, then stir in the baking powder.
  - Oil crumpet rings and a frying pan and set over a medium-low heat. Fill the rings 1 cm deep and cook for 9 minutes, until holey and dry on top. Flip for a minute.
  - Top with sliced tomato, grated cheese and the pepper.
  - Grill for 3 minutes, until bubbling.
illustration: { layout: pancakes, blended: [wholemeal flour, semi-skimmed milk] }
