title: Baked tortilla chips and salsa
mealType: snack
cuisine: Mexican
prepMinutes: 20
servings: 4
ingredients:
  tomato: 3
  corn tortilla: 6
  red onion: 0.5
  jalapeño: 1
  lime: 1
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
  smoked paprika: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Brush the tortillas with the oil, cut into wedges and sprinkle with the paprika and half the salt.
  - Bake in a single layer for 8–10 minutes, turning once, until golden. They crisp further as they cool.
  - Meanwhile, finely dice the tomatoes, onion and jalapeño. Mix with the chopped coriander, lime juice and remaining salt and serve with the chips.
illustration: { layout: dip, blended: [tomato] }
