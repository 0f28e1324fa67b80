title: Swedish meatballs with sharp berries
mealType: dinner
cuisine: Swedish
prepMinutes: 45
servings: 4
ingredients:
  lean beef mince: 250 g
  lean pork mince: 250 g
  new potatoes: 500 g
  green beans: 400 g
  frozen mixed berries: 160 g
  onion: 1
  wholemeal breadcrumbs: 40 g
  reduced-salt beef stock: 300 ml
  half-fat crème fraîche: 70 g
  cornflour: 1 tbsp
  ground allspice: 1 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Grate the onion and mix with both minces, the breadcrumbs, allspice and salt. Roll into small balls.
  - Boil the potatoes for 18 minutes, adding the beans for the last 5. Simmer the berries with a splash of water for 5 minutes and crush.
  - Fry the meatballs in the oil over a medium heat for 10 minutes, shaking the pan, until browned and cooked through.
  - Add the stock and the cornflour whisked into the crème fraîche. Simmer for 3 minutes and serve with the vegetables and berries.
illustration: { layout: meatballs, blended: [half-fat crème fraîche] }
