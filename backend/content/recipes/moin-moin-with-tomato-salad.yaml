title: Moin moin with tomato salad
mealType: lunch
cuisine: Nigerian
prepMinutes: 65
servings: 2
ingredients:
  tinned black-eyed beans (drained): 300 g
  gram flour: 45 g
  red pepper: 1
  red onion: 1
  Scotch bonnet chilli: 0.25
  smoked paprika: 1 tsp
  tomato: 3
  cucumber: 0.5
  lime: 0.5
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Blend the beans, gram flour, pepper, chilli, paprika, salt, half the onion, most of the oil and 80 ml water for 2 minutes until completely smooth.
  - Grease ramekins with the remaining oil, fill three-quarters full and cover with foil.
  - Stand them in a pan with simmering water halfway up their sides. Cover and steam for 40 minutes until a knife comes out clean, then rest for 10.
  - Slice the tomatoes, cucumber and remaining onion and dress with the lime juice. Turn out the moin moin and serve with the salad.
illustration: { layout: muffins, blended: [tinned black-eyed beans (drained), gram flour, red pepper] }
