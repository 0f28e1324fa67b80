title: Besan pancakes with tomato and onion
mealType: breakfast
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  gram flour: 120 g
  tomato: 2
  red onion: 0.5
  spinach: 50 g
  green chilli: 1
  rapeseed oil: 1 tbsp
  ground turmeric: 0.25 tsp
  nigella seeds: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Whisk the gram flour, turmeric, nigella seeds and salt with 170 ml water until free of lumps.
  - Deseed the tomatoes and chop them very finely with the onion, spinach and chilli. Stir into the batter.
  - Heat a little of the oil in a large non-stick pan over a medium heat. Spread ladlefuls 5 mm thick and cook for 3 minutes a side, until speckled and firm.
  - Repeat with the remaining oil and batter.
illustration: { layout: pancakes, blended: [gram flour] }
