title: Cocoa and sunflower truffles
mealType: snack
cuisine: Everyday
prepMinutes: 18
servings: 6
ingredients:
  dates: 120 g
  sunflower seeds: 100 g
  cocoa powder: 4 tbsp
  vanilla extract: 1 tsp
  salt: 0.125 tsp
steps:
  - Soak the dates in hot water for 5 minutes. Meanwhile, toast the seeds in a dry pan over a medium heat for 4 minutes, until golden.
  - Grind the seeds finely in a food processor. Add the drained dates, vanilla, salt and three-quarters of the cocoa and blend until it forms a ball.
  - Roll into marble-sized truffles and coat in the remaining cocoa. They keep for a week in the fridge.
illustration: { layout: bites, blended: [dates, sunflower seeds, cocoa powder] }
