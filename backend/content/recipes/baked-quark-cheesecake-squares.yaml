title: Baked quark cheesecake squares
mealType: snack
cuisine: German
prepMinutes: 180
servings: 9
ingredients:
  quark: 500 g
  light soft cheese: 100 g
  egg: 3
  porridge oats: 70 g
  ground almonds: 50 g
  dates: 60 g
  blueberries: 100 g
  honey: 2 tbsp
  cornflour: 2 tbsp
  lemon: 1
  vanilla extract: 2 tsp
steps:
  - Heat the oven to 160 °C (140 °C fan). Blend the oats, almonds and dates with a spoonful of water until clumping. Press into a lined 20 cm square tin and bake for 10 minutes.
  - Whisk the quark, soft cheese, eggs, honey, cornflour, vanilla, lemon zest and a squeeze of juice. Pour over the base and dot with the blueberries.
  - Bake for 35 minutes, until only the centre trembles.
  - Cool, then chill for 90 minutes before cutting into squares.
illustration: { layout: bars, blended: [quark, light soft cheese, egg, porridge oats] }
