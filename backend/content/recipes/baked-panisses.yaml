title: Baked panisses
mealType: snack
cuisine: French
prepMinutes: 110
servings: 4
ingredients:
  gram flour: 120 g
  olive oil: 2 tbsp
  fresh rosemary: 2 g
  lemon: 0.5
  black pepper: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Whisk the gram flour and salt with 480 ml cold water and a third of the oil. Cook over a medium heat for 10 minutes, stirring constantly, until very thick.
  - Spread 1.5 cm deep in a lined tin and chill for 1 hour, until firm.
  - Heat the oven to 230 °C (210 °C fan). Cut into fingers, brush with the remaining oil and bake for 25 minutes, turning once, until crisp.
  - Sprinkle with the chopped rosemary and pepper and squeeze over the lemon.
illustration: { layout: bars, blended: [gram flour] }
