title: Chicken, cabbage and mint salad
mealType: lunch
cuisine: Vietnamese
prepMinutes: 18
servings: 2
ingredients:
  cooked chicken breast: 200 g
  white cabbage: 320 g
  carrot: 2
  shallot: 3
  unsalted peanuts: 25 g
  fresh mint: 20 g
  red chilli: 1
  lime: 1
  rice vinegar: 1 tbsp
  fish sauce: 1.5 tsp
  soft brown sugar: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Finely slice the shallots. Steep a third in the vinegar, and fry the rest in the oil over a medium heat for 6 minutes until crisp.
  - Dissolve the sugar in the lime juice and fish sauce and add the chopped chilli.
  - Shred the cabbage, carrots and chicken. Toss with the dressing, the steeped shallot and its vinegar, squeezing gently to soften the cabbage.
  - Mix in the torn mint and top with the fried shallots and chopped peanuts.
illustration: { layout: salad, blended: [] }
