title: Puy lentil and goat's cheese salad
mealType: lunch
cuisine: French
prepMinutes: 15
servings: 2
ingredients:
  tinned green lentils (drained): 300 g
  soft goat's cheese: 45 g
  cooked beetroot: 150 g
  rocket: 50 g
  shallot: 1
  walnuts: 20 g
  olive oil: 1 tbsp
  red wine vinegar: 1 tbsp
  Dijon mustard: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Finely chop the shallot and leave it in the vinegar for 5 minutes, then whisk in the mustard, oil and pepper.
  - Toast the walnuts in a dry pan over a medium heat for 3 minutes and tip out. Warm the rinsed lentils (Puy if you can) in the pan with a splash of water for 2 minutes.
  - Stir the dressing into the lentils and fold in the rocket and diced beetroot.
  - Top with nuggets of goat's cheese and the broken walnuts.
illustration: { layout: salad, blended: [] }
