title: Crunchy masala chickpeas
mealType: snack
cuisine: Indian
prepMinutes: 45
servings: 3
ingredients:
  tinned chickpeas (drained): 240 g
  rapeseed oil: 2 tsp
  garam masala: 1 tsp
  ground cumin: 0.5 tsp
  ground turmeric: 0.25 tsp
  cayenne pepper: 0.25 tsp
  lime: 0.5
steps:
  - Heat the oven to 200 °C (180 °C fan). Rinse the chickpeas and rub them very dry in a tea towel, discarding loose skins.
  - Toss with half the oil and roast for 28 minutes, shaking twice, until they rattle on the tray.
  - Toss with the spices and remaining oil and roast for 4 minutes more. Grate over the lime zest and cool for 5 minutes to crisp.
illustration: { layout: nibbles, blended: [] }
