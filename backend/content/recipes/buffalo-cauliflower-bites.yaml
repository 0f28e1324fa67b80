title: Buffalo cauliflower bites
mealType: snack
cuisine: American
prepMinutes: 40
servings: 4
ingredients:
  cauliflower: 550 g
  gram flour: 60 g
  0% Greek yogurt: 120 g
  hot pepper sauce: 2 tbsp
  rapeseed oil: 1 tbsp
  garlic granules: 1 tsp
  smoked paprika: 1 tsp
  fresh chives: 5 g
steps:
  - Heat the oven to 220 °C (200 °C fan). Whisk the gram flour, garlic granules and paprika with enough water to make a thick, clinging batter.
  - Cut the cauliflower into small florets, coat in the batter and bake on a lined tray for 18 minutes.
  - Mix the pepper sauce with the oil, brush over the florets and bake for 10 minutes more, until browned at the edges.
  - Stir the snipped chives into the yogurt for dipping.
illustration: { layout: nibbles, blended: [] }
