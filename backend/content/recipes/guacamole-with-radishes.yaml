title: Guacamole with radishes
mealType: snack
cuisine: Mexican
prepMinutes: 10
servings: 2
ingredients:
  avocado: 1
  radishes: 160 g
  tomato: 0.5
  red onion: 0.25
  jalapeño: 0.5
  lime: 1
  fresh coriander: 8 g
  salt: 0.125 tsp
steps:
  - Finely chop the onion, jalapeño and coriander, then pound them with the salt in a mortar until juicy.
  - Add the avocado flesh and crush roughly, leaving some lumps. Deseed and dice the tomato and fold it in with the lime juice.
  - Halve the radishes, keeping a little stalk as a handle, and serve straight away for dipping.
illustration: { layout: dip, blended: [avocado] }
