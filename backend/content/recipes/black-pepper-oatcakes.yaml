title: Black pepper oatcakes
mealType: snack
cuisine: Scottish
prepMinutes: 45
servings: 8
ingredients:
  porridge oats: 220 g
  olive oil: 3 tbsp
  black pepper: 1.5 tsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Grind half the oats to a flour and mix with the rest, the coarsely ground pepper and the salt.
  - Stir in the oil and about 100 ml boiling water, just enough to make a firm dough. Rest for 5 minutes.
  - Roll out 4 mm thick between sheets of baking paper and cut into 6 cm rounds.
  - Bake on a lined tray for 25 minutes, turning once, until dry and lightly golden. Cool on a rack.
illustration: { layout: bites, blended: [porridge oats] }
