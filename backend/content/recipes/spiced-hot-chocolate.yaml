title: Spiced hot chocolate
mealType: snack
cuisine: Mexican
prepMinutes: 8
servings: 2
ingredients:
  unsweetened soya milk: 450 ml
  dark chocolate (70%): 14 g
  cocoa powder: 4 tsp
  soft brown sugar: 1 tsp
  ground cinnamon: 0.5 tsp
  vanilla extract: 0.5 tsp
  cayenne pepper: 0.125 tsp
steps:
  - In a small pan, stir the cocoa, sugar, cinnamon and cayenne to a paste with a splash of the soya milk.
  - Add the rest and warm over a medium heat for 4 minutes, until steaming but not boiling.
  - Drop in the chopped chocolate and the vanilla and whisk hard until melted and foamy. Pour into mugs.
illustration:
  { layout: smoothie, blended: [unsweetened soya milk, cocoa powder, dark chocolate (70%)] }
