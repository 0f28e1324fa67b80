title: Aubergine and walnut rolls
mealType: snack
cuisine: Georgian
prepMinutes: 40
servings: 4
ingredients:
  aubergine: 2
  walnuts: 70 g
  pomegranate seeds: 30 g
  olive oil: 4 tsp
  garlic clove: 2
  white wine vinegar: 2 tsp
  ground coriander: 1 tsp
  ground fenugreek: 0.25 tsp
  cayenne pepper: 0.125 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Cut the aubergines lengthways into 7 mm slices and brush with the oil.
  - Bake on lined trays for 20 minutes, turning once, until golden and floppy. Cool for 5 minutes.
  - Blend the walnuts, garlic, vinegar, spices and salt, adding warm water by the spoonful until spreadable.
  - Spread thinly over the slices, roll them up and scatter with the pomegranate seeds.
illustration: { layout: snack_plate, blended: [] }
