title: Raspberry financiers
mealType: snack
cuisine: French
prepMinutes: 35
servings: 8
ingredients:
  ground almonds: 100 g
  raspberries: 120 g
  egg: 3
  wholemeal flour: 30 g
  butter: 22 g
  soft brown sugar: 7 tsp
  vanilla extract: 1 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Cook the butter over a medium heat for 2 minutes, until nut-brown, and brush a little inside a mini muffin tin.
  - Separate the eggs, saving the yolks for another dish. Whisk the whites with the sugar until foamy, then fold in the almonds, flour, vanilla and remaining butter.
  - Spoon into the tin and press in the raspberries. Bake for 14 minutes, until golden and springy, and cool for 5 minutes before unmoulding.
illustration: { layout: muffins, blended: [ground almonds, egg, wholemeal flour] }
