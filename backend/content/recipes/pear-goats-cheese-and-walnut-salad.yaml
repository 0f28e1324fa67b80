title: Pear, goat's cheese and walnut salad
mealType: lunch
cuisine: British
prepMinutes: 12
servings: 2
ingredients:
  pear: 2
  soft goat's cheese: 45 g
  walnuts: 35 g
  head of chicory: 2
  watercress: 60 g
  celery stick: 2
  oatcake: 4
  rapeseed oil: 2 tsp
  cider vinegar: 1 tbsp
  wholegrain mustard: 1 tsp
steps:
  - Toast the walnuts in a dry pan over a medium heat for 3 minutes, then break them up.
  - Whisk the vinegar, mustard and oil in a wide bowl. Core the pears and slice them straight into it so that they stay pale.
  - Add the chicory leaves, watercress and celery, sliced on the slant, and turn with your hands.
  - Crumble over the cheese, add the walnuts and serve with the oatcakes.
illustration: { layout: salad, blended: [] }
