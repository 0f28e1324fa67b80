title: Scrambled eggs on wholemeal toast
mealType: breakfast
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  egg: 4
  slice of wholemeal bread: 3
  cherry tomatoes: 150 g
  semi-skimmed milk: 30 ml
  butter: 6 g
  sunflower seeds: 10 g
  fresh chives: 5 g
  black pepper: 0.25 tsp
steps:
  - Halve the tomatoes and cook under a hot grill for 4 minutes, toasting the bread alongside.
  - Beat the eggs with the milk and pepper. Melt the butter in a non-stick pan over a low heat.
  - Pour in the eggs and fold slowly for 3 minutes, until set in soft curds.
  - Pile on to the toast, scatter with the snipped chives and sunflower seeds, and serve with the tomatoes.
illustration: { layout: toast, blended: [egg, semi-skimmed milk] }
