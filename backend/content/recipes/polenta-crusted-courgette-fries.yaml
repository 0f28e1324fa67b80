title: Polenta-crusted courgette fries
mealType: snack
cuisine: Italian
prepMinutes: 35
servings: 4
ingredients:
  courgette: 2
  polenta: 50 g
  reduced-fat Cheddar: 40 g
  egg: 1
  olive oil: 2 tsp
  dried oregano: 1 tsp
  garlic granules: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Line a large tray and brush it with the oil.
  - Cut the courgettes into finger-thick batons and pat dry. Finely grate the Cheddar and mix with the polenta, oregano, garlic granules and salt.
  - Dip the batons in the beaten egg, roll in the coating and space out on the tray.
  - Bake for 20 minutes, turning once, until golden and crunchy.
illustration: { layout: nibbles, blended: [] }
