title: Tortang talong
mealType: breakfast
cuisine: Filipino
prepMinutes: 35
servings: 2
ingredients:
  aubergine: 2
  egg: 4
  tomato: 2
  shallot: 1
  rapeseed oil: 1 tbsp
  cider vinegar: 2 tsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Prick the aubergines and cook under a hot grill for 20 minutes, turning, until charred and soft. Peel, keeping the stalks on, and flatten with a fork.
  - Beat the eggs with the salt and pepper and soak the aubergines in them.
  - Fry one at a time in the oil over a medium heat, pouring over a share of the egg, for 3 minutes a side, until golden.
  - Dice the tomatoes and shallot, toss with the vinegar and serve alongside.
illustration: { layout: omelette, blended: [egg] }
