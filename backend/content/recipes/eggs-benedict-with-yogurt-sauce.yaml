title: Eggs Benedict with yogurt sauce
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  lean ham: 50 g
  slice of wholemeal bread: 2
  low-fat Greek yogurt: 100 g
  asparagus: 125 g
  olive oil: 2 tsp
  white wine vinegar: 1 tsp
  fresh tarragon: 2 g
  cayenne pepper: 0.125 tsp
steps:
  - Whisk the yogurt, oil, vinegar and chopped tarragon in a bowl over steaming water for 2 minutes, until just warm. Set aside.
  - Simmer the trimmed asparagus for 3 minutes and lift out. Lower the heat and poach the eggs in the same water for 3 minutes, until the whites are firm.
  - Toast the bread and fold the ham on top.
  - Add the eggs, coat with the sauce, dust with cayenne and serve with the asparagus.
illustration: { layout: toast, blended: [low-fat Greek yogurt] }
