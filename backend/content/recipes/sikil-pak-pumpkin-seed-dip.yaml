title: Sikil pak pumpkin seed dip
mealType: snack
cuisine: Mexican
prepMinutes: 20
servings: 4
ingredients:
  pumpkin seeds: 100 g
  tomato: 2
  cucumber: 1
  spring onion: 2
  Scotch bonnet chilli: 0.25
  garlic clove: 1
  lime: 1
  fresh coriander: 10 g
  salt: 0.25 tsp
steps:
  - Toast the pumpkin seeds in a dry frying pan over a medium heat for 4 minutes, until they pop. Tip into a food processor.
  - Turn the heat to high and char the halved tomatoes, deseeded chilli and peeled garlic for 8 minutes, until soft and blackened in places.
  - Grind the seeds finely, then pulse in the charred vegetables, lime juice and salt.
  - Stir in the chopped spring onions and coriander. Serve with the cucumber, thickly sliced.
illustration: { layout: dip, blended: [pumpkin seeds, tomato] }
