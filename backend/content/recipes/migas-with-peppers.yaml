title: Migas with peppers
mealType: breakfast
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  corn tortilla: 3
  red pepper: 1
  jalapeño: 1
  tomato: 1
  spring onion: 3
  rapeseed oil: 1 tbsp
  fresh coriander: 5 g
  salt: 0.125 tsp
steps:
  - Cut the tortillas into short strips and fry in two-thirds of the oil over a medium-high heat for 4 minutes, until crisp. Tip out.
  - Dice the pepper, jalapeño, tomato and spring onions and fry in the remaining oil for 5 minutes.
  - Lower the heat and add the eggs, beaten with the salt. Stir for a minute, return the strips and fold until just set.
  - Scatter with chopped coriander.
illustration: { layout: scramble, blended: [egg] }
