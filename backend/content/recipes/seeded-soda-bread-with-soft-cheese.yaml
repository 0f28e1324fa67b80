title: Seeded soda bread with soft cheese
mealType: breakfast
cuisine: Irish
prepMinutes: 75
servings: 6
ingredients:
  wholemeal flour: 250 g
  porridge oats: 50 g
  buttermilk: 280 ml
  pumpkin seeds: 40 g
  sunflower seeds: 40 g
  bicarbonate of soda: 0.75 tsp
  salt: 0.25 tsp
  light soft cheese: 180 g
  cucumber: 1
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Mix the flour, oats, seeds, bicarbonate of soda and salt.
  - Stir in the buttermilk to make a soft, sticky dough. Without kneading, pat it into a round on a lined tray and cut a deep cross in the top.
  - Bake for 35 minutes, until the base sounds hollow when tapped. Cool on a rack for 25 minutes.
  - Slice, spread with the soft cheese and top with thinly sliced cucumber and the pepper.
illustration: { layout: toast, blended: [light soft cheese] }
