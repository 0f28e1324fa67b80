title: Charred spring onions with romesco
mealType: snack
cuisine: Spanish
prepMinutes: 18
servings: 2
ingredients:
  spring onion: 12
  jarred roasted red peppers (drained): 100 g
  almonds: 30 g
  garlic clove: 1
  tomato purée: 1 tsp
  olive oil: 2 tsp
  red wine vinegar: 1 tsp
  smoked paprika: 0.5 tsp
steps:
  - Toast the almonds in a dry pan over a medium heat for 4 minutes. Blend with the peppers, garlic, tomato purée, vinegar, paprika and half the oil to a nubbly sauce.
  - Trim the spring onions and rub with the remaining oil. Cook on a very hot griddle for 5 minutes, turning, until blackened in stripes.
  - Wrap in foil for 3 minutes to soften, then dip into the romesco.
illustration: { layout: dip, blended: [jarred roasted red peppers (drained), almonds] }
