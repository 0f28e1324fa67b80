title: Baked chilaquiles verdes
mealType: breakfast
cuisine: Mexican
prepMinutes: 45
servings: 2
ingredients:
  corn tortilla: 5
  egg: 2
  green pepper: 2
  jalapeño: 2
  onion: 0.5
  garlic clove: 2
  spinach: 50 g
  fresh coriander: 20 g
  feta: 30 g
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Roughly chop the peppers, jalapeños and onion, toss with the garlic and half the oil and roast for 18 minutes.
  - Brush the tortillas with the remaining oil, cut into triangles and bake alongside for 10 minutes, until crisp.
  - Blend the vegetables with the spinach, coriander, lime juice, salt and 150 ml water. Toss with the tortillas in a baking dish.
  - Crack in the eggs, crumble over the feta and bake for 10–12 minutes, until the whites are set.
illustration: { layout: skillet_eggs, blended: [green pepper, fresh coriander, spinach] }
