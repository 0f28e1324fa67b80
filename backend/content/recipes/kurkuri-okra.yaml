title: Kurkuri okra
mealType: snack
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  okra: 250 g
  gram flour: 25 g
  rapeseed oil: 1 tbsp
  ground coriander: 1 tsp
  ground turmeric: 0.25 tsp
  cayenne pepper: 0.25 tsp
  lime: 0.5
  salt: 0.125 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Dry the okra thoroughly, trim the tops and quarter lengthways.
  - Toss with the oil, then sprinkle over the gram flour, spices and salt and toss again until lightly coated.
  - Spread out on a large lined tray and bake for 20–22 minutes, turning once, until brown and brittle. Squeeze over the lime and eat at once.
illustration: { layout: nibbles, blended: [] }
