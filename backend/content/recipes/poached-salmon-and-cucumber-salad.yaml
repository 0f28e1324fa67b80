title: Poached salmon and cucumber salad
mealType: lunch
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  salmon fillet: 240 g
  cucumber: 1
  new potatoes: 250 g
  frozen peas: 160 g
  low-fat natural yogurt: 80 g
  fresh dill: 10 g
  lemon: 0.5
  white wine vinegar: 1 tbsp
  bay leaf: 1
  salt: 0.25 tsp
steps:
  - Halve the potatoes and boil for 13 minutes until tender, adding the peas for the last 2.
  - Meanwhile, slip the salmon into barely simmering water with the bay leaf. Poach for 8 minutes until opaque and flaking, then lift out.
  - Slice the cucumber wafer thin and toss with the vinegar and half the salt.
  - Mix the yogurt, chopped dill, lemon juice and remaining salt. Serve with the salmon, drained cucumber, potatoes and peas.
illustration: { layout: plate, blended: [low-fat natural yogurt] }
