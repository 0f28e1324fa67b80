title: Peanut butter cookies
mealType: snack
cuisine: American
prepMinutes: 30
servings: 10
ingredients:
  peanut butter: 200 g
  gluten-free oats: 50 g
  egg: 1
  soft brown sugar: 8 tsp
  vanilla extract: 1 tsp
  bicarbonate of soda: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Grind the oats to a flour.
  - Beat the egg with the sugar, vanilla, bicarbonate of soda and salt, then work in the peanut butter and oats to make a stiff dough.
  - Roll into small balls, space on a lined tray and flatten with a fork in a criss-cross.
  - Bake for 10 minutes, until the edges darken. Leave on the tray for 10 minutes to firm up.
illustration: { layout: bites, blended: [peanut butter, gluten-free oats, egg] }
