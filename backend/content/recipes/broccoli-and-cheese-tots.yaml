title: Broccoli and cheese tots
mealType: snack
cuisine: Everyday
prepMinutes: 40
servings: 4
ingredients:
  broccoli: 320 g
  reduced-fat Cheddar: 55 g
  wholemeal breadcrumbs: 55 g
  egg: 1
  spring onion: 2
  Dijon mustard: 1 tsp
  rapeseed oil: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Boil the broccoli for 2 minutes, drain, dry well and chop finely.
  - Mix with the grated Cheddar, breadcrumbs, beaten egg, chopped spring onions, mustard and pepper.
  - Squeeze spoonfuls into short barrels and set on a lined tray brushed with the oil.
  - Bake for 20 minutes, turning once, until firm and golden.
illustration:
  { layout: bites, blended: [broccoli, wholemeal breadcrumbs, egg, reduced-fat Cheddar] }
