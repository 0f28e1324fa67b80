title: Devilled eggs
mealType: snack
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  egg: 3
  0% Greek yogurt: 30 g
  light mayonnaise: 2 tsp
  Dijon mustard: 1 tsp
  hot pepper sauce: 0.25 tsp
  fresh chives: 3 g
  smoked paprika: 0.25 tsp
steps:
  - Lower the eggs into boiling water and cook for 10 minutes. Cool under cold running water, then peel and halve lengthways.
  - Pop out the yolks and mash them with the yogurt, mayonnaise, mustard and pepper sauce until completely smooth.
  - Spoon or pipe the filling back into the whites. Dust with the paprika and snip over the chives.
illustration: { layout: snack_plate, blended: [] }
