title: Crispy kale
mealType: snack
cuisine: Everyday
prepMinutes: 30
servings: 2
ingredients:
  kale: 150 g
  olive oil: 2 tsp
  nutritional yeast: 1 tbsp
  garlic granules: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Strip the kale from its stalks, tear into large pieces and dry thoroughly.
  - Massage the oil into every fold, then toss with the nutritional yeast, garlic granules and salt.
  - Spread in a single layer on large trays and bake for 18–20 minutes, turning once, until crisp but still green. Cool on the trays.
illustration: { layout: nibbles, blended: [] }
