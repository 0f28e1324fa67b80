title: Sweet potato and bean enchiladas
mealType: dinner
cuisine: Mexican
prepMinutes: 50
servings: 2
ingredients:
  corn tortilla: 4
  sweet potatoes: 150 g
  tinned black beans (drained): 200 g
  tinned chopped tomatoes: 300 g
  onion: 0.5
  spinach: 80 g
  reduced-fat Cheddar: 45 g
  garlic clove: 2
  chipotle paste: 2 tsp
  ground cumin: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Cut the sweet potatoes into 1 cm dice and chop the onion. Fry in the oil with the cumin over a medium heat for 4 minutes, add 75 ml water and cover for 8 minutes until soft.
  - Stir in the beans and spinach until wilted, crushing lightly.
  - Blend the tomatoes, garlic and chipotle and simmer for 6 minutes.
  - Warm the tortillas so they bend, roll around the filling and pack seam-side down in a dish. Cover with the sauce, grate over the Cheddar and bake for 18 minutes until bubbling.
illustration: { layout: gratin, blended: [tinned chopped tomatoes, reduced-fat Cheddar] }
