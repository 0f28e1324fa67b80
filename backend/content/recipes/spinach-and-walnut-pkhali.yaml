title: Spinach and walnut pkhali
mealType: snack
cuisine: Georgian
prepMinutes: 20
servings: 4
ingredients:
  spinach: 400 g
  walnuts: 80 g
  pomegranate seeds: 40 g
  fresh coriander: 20 g
  garlic clove: 1
  white wine vinegar: 2 tsp
  ground coriander: 1 tsp
  ground fenugreek: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Boil the spinach for 1 minute, cool under cold water and squeeze as dry as you can. Chop finely.
  - Grind the walnuts, garlic, fresh coriander, ground spices, vinegar and salt to a paste in a food processor.
  - Work the paste into the spinach with your hands and roll into small balls. Press a dimple into each and fill it with pomegranate seeds.
illustration: { layout: bites, blended: [spinach, walnuts] }
