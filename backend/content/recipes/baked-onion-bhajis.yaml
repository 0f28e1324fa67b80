title: Baked onion bhajis
mealType: snack
cuisine: Indian
prepMinutes: 45
servings: 4
ingredients:
  onion: 2
  gram flour: 80 g
  rapeseed oil: 4 tsp
  green chilli: 1
  fresh ginger: 10 g
  fresh coriander: 10 g
  cumin seeds: 1 tsp
  ground turmeric: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Slice the onions very thinly, scrunch with the salt and leave for 10 minutes to release their juice.
  - Add the finely chopped chilli, ginger and coriander, the spices, gram flour and half the oil. Mix with just enough water to make a sticky coating.
  - Drop loose, flat heaps onto a lined tray and drizzle with the remaining oil.
  - Bake for 24 minutes, turning once, until brown and crisp.
illustration: { layout: patties, blended: [gram flour] }
