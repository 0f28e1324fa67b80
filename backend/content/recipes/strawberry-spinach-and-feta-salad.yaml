title: Strawberry, spinach and feta salad
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  spinach: 120 g
  strawberries: 250 g
  quinoa: 70 g
  feta: 50 g
  flaked almonds: 25 g
  shallot: 1
  poppy seeds: 6 g
  olive oil: 2 tsp
  balsamic vinegar: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Rinse the quinoa and boil for 12 minutes until the grains uncurl. Cool under the tap and press dry in a sieve.
  - Meanwhile, toast the almonds in a dry pan over a medium heat for 2 minutes.
  - Crush a couple of strawberries with the vinegar, oil, poppy seeds, pepper and finely chopped shallot. Quarter the rest.
  - Toss the spinach, quinoa and berries in the dressing and top with the crumbled feta and almonds.
illustration: { layout: salad, blended: [] }
