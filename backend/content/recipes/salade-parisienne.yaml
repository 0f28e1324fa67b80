title: Salade parisienne
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  new potatoes: 280 g
  lean ham: 60 g
  egg: 2
  chestnut mushrooms: 120 g
  Gruyère: 25 g
  Little Gem lettuce: 2
  tomato: 2
  rapeseed oil: 4 tsp
  white wine vinegar: 1 tbsp
  Dijon mustard: 2 tsp
  fresh chives: 5 g
steps:
  - Quarter the potatoes and boil for 12 minutes until tender. Lower the eggs into the same pan for the last 9 minutes. Drain and cool both under the tap.
  - Whisk the mustard, vinegar and oil. Slice the mushrooms very thinly and turn them in the dressing.
  - Add the torn lettuce, potatoes and tomato wedges and toss.
  - Top with strips of ham, small cubes of Gruyère, the peeled, quartered eggs and snipped chives.
illustration: { layout: salad, blended: [] }
