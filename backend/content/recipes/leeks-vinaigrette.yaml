title: Leeks vinaigrette
mealType: snack
cuisine: French
prepMinutes: 25
servings: 2
ingredients:
  leek: 2
  egg: 1
  olive oil: 2 tsp
  red wine vinegar: 2 tsp
  Dijon mustard: 1 tsp
  capers: 1 tsp
  fresh parsley: 5 g
  black pepper: 0.125 tsp
steps:
  - Trim the leeks, halve them lengthways and rinse well. Steam for 12 minutes, until a knife slides in easily, then pat dry.
  - Meanwhile, boil the egg for 9 minutes, cool in cold water and peel.
  - Whisk the mustard, vinegar, oil and pepper with a spoonful of water and pour over the warm leeks.
  - Grate the egg over the top and scatter with the capers and chopped parsley.
illustration: { layout: snack_plate, blended: [] }
