title: Cucumber and mint finger sandwiches
mealType: snack
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 2
  cucumber: 0.5
  light soft cheese: 30 g
  quark: 30 g
  fresh mint: 4 g
  white wine vinegar: 1 tsp
  black pepper: 0.125 tsp
steps:
  - Slice the cucumber paper-thin, sprinkle with the vinegar and leave for 5 minutes. Blot dry on kitchen paper.
  - Beat the soft cheese and quark with the finely chopped mint and the pepper, and spread right to the edges of the bread.
  - Overlap the cucumber on half the slices, cover with the rest and press gently. Cut into fingers and serve any spare cucumber alongside.
illustration: { layout: sandwich, blended: [light soft cheese, quark] }
