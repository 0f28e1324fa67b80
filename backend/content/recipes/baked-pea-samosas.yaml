title: Baked pea samosas
mealType: snack
cuisine: Indian
prepMinutes: 60
servings: 6
ingredients:
  wholemeal flour: 120 g
  frozen peas: 220 g
  onion: 0.5
  rapeseed oil: 3 tbsp
  fresh ginger: 10 g
  green chilli: 1
  cumin seeds: 1 tsp
  garam masala: 1.5 tsp
  lemon: 0.5
  salt: 0.375 tsp
steps:
  - Rub half the oil and half the salt into the flour. Knead with about 70 ml water to a firm dough and rest for 15 minutes.
  - Fry the cumin and finely chopped onion, ginger and chilli in a little oil over a medium heat for 5 minutes. Add the peas, garam masala, lemon juice and remaining salt, cook for 4 minutes and crush.
  - Heat the oven to 200 °C (180 °C fan). Roll the dough into thin 15 cm rounds, halve, fold into cones, fill and seal with water.
  - Brush with the remaining oil and bake for 22 minutes, until crisp.
illustration: { layout: patties, blended: [wholemeal flour] }
