title: Baked jalapeño poppers
mealType: snack
cuisine: American
prepMinutes: 30
servings: 4
ingredients:
  jalapeño: 12
  quark: 100 g
  light soft cheese: 50 g
  reduced-fat Cheddar: 35 g
  wholemeal breadcrumbs: 30 g
  spring onion: 2
  rapeseed oil: 1 tsp
  smoked paprika: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve the jalapeños lengthways and scrape out the seeds and pith, wearing gloves if you can.
  - Grate the Cheddar and finely slice the spring onions. Beat with the quark and soft cheese and fill the halves.
  - Rub the breadcrumbs with the oil and paprika and press on top. Bake for 16 minutes, until the chillies are tender and the crumbs golden.
illustration: { layout: stuffed, blended: [quark, light soft cheese] }
