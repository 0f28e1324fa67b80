title: Celeriac remoulade
mealType: snack
cuisine: French
prepMinutes: 15
servings: 2
ingredients:
  celeriac: 220 g
  0% Greek yogurt: 60 g
  light mayonnaise: 1 tbsp
  wholegrain mustard: 1.5 tsp
  lemon: 0.5
  fresh parsley: 5 g
  black pepper: 0.125 tsp
steps:
  - Peel the celeriac thickly, slice it thinly and cut the slices into fine matchsticks. Toss at once with the lemon juice to keep it white.
  - Mix the yogurt, mayonnaise, mustard and pepper, then turn the celeriac through the dressing.
  - Leave for 5 minutes to soften slightly and finish with the chopped parsley.
illustration: { layout: salad, blended: [] }
