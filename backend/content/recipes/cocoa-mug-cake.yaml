title: Cocoa mug cake
mealType: snack
cuisine: American
prepMinutes: 6
servings: 2
ingredients:
  banana: 1
  egg: 1
  ground almonds: 30 g
  cocoa powder: 2 tbsp
  dark chocolate (70%): 8 g
  baking powder: 0.5 tsp
  vanilla extract: 0.5 tsp
steps:
  - Mash the banana, the riper the better, until smooth. Beat in the egg and vanilla, then the almonds, cocoa and baking powder.
  - Divide between microwave-safe mugs and push a piece of chocolate into each.
  - Microwave one at a time on full power for 60–80 seconds, until risen and just dry on top. Stand for 1 minute before eating.
illustration: { layout: muffins, blended: [banana, egg, ground almonds, cocoa powder] }
