title: Ensaladilla with tuna
mealType: lunch
cuisine: Spanish
prepMinutes: 40
servings: 2
ingredients:
  new potatoes: 280 g
  tinned tuna in spring water (drained): 120 g
  carrot: 2
  frozen peas: 140 g
  egg: 2
  jarred roasted red peppers (drained): 50 g
  green olives: 10 g
  light mayonnaise: 5 tsp
  low-fat Greek yogurt: 70 g
  olive oil: 2 tsp
  white wine vinegar: 2 tsp
steps:
  - Cut the potatoes and carrots into 1 cm dice and boil for 9 minutes until tender, adding the peas for the last 2. Boil the eggs for 10 minutes.
  - Drain the vegetables, sprinkle with the vinegar and spread out to cool for 15 minutes.
  - Beat the mayonnaise, yogurt and oil together. Fold in the vegetables, tuna and most of the peeled, chopped egg.
  - Mound on plates and decorate with strips of pepper, sliced olives and the remaining egg.
illustration: { layout: salad, blended: [light mayonnaise, low-fat Greek yogurt] }
