title: Tzatziki with crunchy vegetables
mealType: snack
cuisine: Greek
prepMinutes: 15
servings: 2
ingredients:
  low-fat Greek yogurt: 180 g
  cucumber: 0.5
  carrot: 1
  radishes: 80 g
  celery stick: 1
  garlic clove: 1
  fresh dill: 5 g
  olive oil: 1 tsp
  red wine vinegar: 1 tsp
  salt: 0.125 tsp
steps:
  - Coarsely grate the cucumber, toss with the salt and leave in a sieve for 5 minutes. Squeeze it hard in a clean tea towel.
  - Finely grate the garlic and chop the dill. Stir both into the yogurt with the cucumber and vinegar, then drizzle with the oil.
  - Cut the carrot and celery into batons, halve the radishes and pile them around the bowl.
illustration: { layout: dip, blended: [low-fat Greek yogurt] }
