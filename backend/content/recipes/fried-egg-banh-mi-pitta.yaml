title: Fried egg bánh mì pitta
mealType: breakfast
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  wholemeal pitta: 2
  egg: 4
  carrot: 1
  mooli: 80 g
  cucumber: 0.25
  red chilli: 1
  fresh coriander: 10 g
  rice vinegar: 1 tbsp
  rapeseed oil: 2 tsp
  reduced-salt soy sauce: 1 tsp
steps:
  - Cut the carrot and mooli into fine matchsticks, scrunch with the vinegar and leave for 10 minutes.
  - Fry the eggs in the oil over a medium-high heat for 3 minutes, until the edges are lacy and the whites set. Sprinkle with the soy sauce.
  - Toast the pittas until crisp and slit them open.
  - Fill with long slices of cucumber, the eggs, drained pickle, sliced chilli and coriander sprigs.
illustration: { layout: sandwich, blended: [] }
