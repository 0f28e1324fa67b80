title: Radish and soft cheese tartine
mealType: breakfast
cuisine: French
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  radishes: 150 g
  soft goat's cheese: 50 g
  quark: 100 g
  walnuts: 15 g
  fresh chives: 5 g
  lemon: 0.25
  black pepper: 0.25 tsp
steps:
  - Slice the radishes as thinly as you can and leave in iced water for 5 minutes to crisp.
  - Mash the goat's cheese with the quark, pepper, grated lemon zest and half the snipped chives.
  - Toast the bread, cool for a moment and spread generously.
  - Dry the radishes and overlap them on top like tiles. Finish with the crumbled walnuts, remaining chives and a squeeze of lemon.
illustration: { layout: toast, blended: [soft goat's cheese, quark] }
