title: Loaded potato skins
mealType: snack
cuisine: American
prepMinutes: 75
servings: 4
ingredients:
  potatoes: 400 g
  reduced-fat Cheddar: 50 g
  0% Greek yogurt: 80 g
  tomato: 1
  spring onion: 2
  rapeseed oil: 2 tsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Choose small potatoes, prick them and bake for 45 minutes, until soft.
  - Halve them and scoop out the middles. Brush the skins with the oil, sprinkle with the paprika and salt and bake for 10 minutes to crisp.
  - Crush the scooped potato with the diced tomato and half the grated Cheddar. Pile into the skins, top with the remaining cheese and bake for 8 minutes.
  - Finish with the yogurt and sliced spring onions.
illustration: { layout: stuffed, blended: [] }
