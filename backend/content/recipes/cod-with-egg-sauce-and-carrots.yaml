title: Cod with egg sauce and carrots
mealType: dinner
cuisine: Norwegian
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 280 g
  egg: 2
  carrot: 4
  new potatoes: 300 g
  butter: 15 g
  lemon: 0.5
  fresh chives: 10 g
  white wine vinegar: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes and carrots thickly and boil for 12 minutes. Boil the eggs alongside for 9 minutes, then cool under the tap.
  - Meanwhile, bring a shallow pan of water and the vinegar to a simmer. Slip in the cod, cover and leave on the lowest heat for 7 minutes until it flakes.
  - Melt the butter with the lemon juice and 3 tbsp of the poaching water. Stir in the peeled, chopped eggs, snipped chives, salt and pepper.
  - Spoon over the drained fish and vegetables.
illustration: { layout: plate, blended: [] }
