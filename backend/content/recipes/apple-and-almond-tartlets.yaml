title: Apple and almond tartlets
mealType: snack
cuisine: French
prepMinutes: 50
servings: 6
ingredients:
  apple: 2
  wholemeal flour: 70 g
  ground almonds: 60 g
  butter: 22 g
  honey: 2 tsp
  lemon: 0.25
  ground cinnamon: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Rub the butter into the flour and almonds and bind with a few spoonfuls of cold water. Press thinly into tartlet tins and chill for 10 minutes.
  - Grate half the apples and cook with the cinnamon over a medium heat for 5 minutes, until soft. Spread in the cases.
  - Slice the rest finely, toss with the lemon juice and fan on top.
  - Bake for 25 minutes, until browned, and brush with the honey.
illustration: { layout: muffins, blended: [wholemeal flour, ground almonds] }
