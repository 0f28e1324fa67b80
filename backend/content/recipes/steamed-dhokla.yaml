title: Steamed dhokla
mealType: snack
cuisine: Indian
prepMinutes: 40
servings: 6
ingredients:
  gram flour: 160 g
  lemon: 1
  rapeseed oil: 2 tbsp
  fresh ginger: 10 g
  green chilli: 2
  bicarbonate of soda: 0.5 tsp
  ground turmeric: 0.125 tsp
  mustard seeds: 1 tsp
  curry leaf: 10
  fresh coriander: 8 g
  salt: 0.25 tsp
steps:
  - Whisk the gram flour, grated ginger, turmeric, salt, lemon juice and half the oil with about 190 ml water to a thick, pourable batter. Rest for 10 minutes.
  - Beat in the bicarbonate of soda, pour at once into a lined tin and steam for 18 minutes, until a skewer comes out clean.
  - Sizzle the mustard seeds, curry leaves and sliced chillies in the remaining oil. Off the heat, carefully add a good splash of water.
  - Spoon over the dhokla, cut into squares and scatter with the coriander.
illustration: { layout: bars, blended: [gram flour] }
