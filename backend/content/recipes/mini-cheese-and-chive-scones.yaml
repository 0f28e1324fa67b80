title: Mini cheese and chive scones
mealType: snack
cuisine: British
prepMinutes: 30
servings: 8
ingredients:
  wholemeal flour: 180 g
  reduced-fat Cheddar: 70 g
  buttermilk: 140 ml
  rapeseed oil: 2 tbsp
  baking powder: 2 tsp
  fresh chives: 12 g
  Dijon mustard: 1 tsp
  cayenne pepper: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Mix the flour, baking powder and cayenne with the snipped chives and most of the grated Cheddar.
  - Whisk the buttermilk, oil and mustard, then stir in with a knife to make a soft dough. Do not knead.
  - Pat out 2.5 cm thick and stamp into 4 cm rounds. Set on a lined tray and top with the remaining cheese.
  - Bake for 11–13 minutes, until risen and golden.
illustration: { layout: muffins, blended: [wholemeal flour, buttermilk, reduced-fat Cheddar] }
