title: Salt and vinegar pumpkin seeds
mealType: snack
cuisine: British
prepMinutes: 20
servings: 4
ingredients:
  pumpkin seeds: 110 g
  cider vinegar: 3 tbsp
  salt: 0.25 tsp
steps:
  - Dissolve the salt in two-thirds of the vinegar, stir in the pumpkin seeds and leave for 5 minutes.
  - Tip everything into a wide frying pan and stir over a medium heat for 7–8 minutes, until the liquid has gone and the seeds swell and pop.
  - Sprinkle in the remaining vinegar and stir for another minute, until dry. Spread on a plate to cool and crisp.
illustration: { layout: nibbles, blended: [] }
