title: Flammkuchen wrap with mushrooms
mealType: lunch
cuisine: German
prepMinutes: 20
servings: 2
ingredients:
  wholemeal tortilla: 2
  chestnut mushrooms: 250 g
  onion: 1
  quark: 120 g
  half-fat crème fraîche: 25 g
  walnuts: 20 g
  head of chicory: 2
  rapeseed oil: 1 tbsp
  cider vinegar: 2 tsp
  ground nutmeg: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 230 °C (210 °C fan). Thinly slice the mushrooms and onion and fry in most of the oil over a high heat for 5 minutes until dry.
  - Beat the quark with the crème fraîche, nutmeg and salt and spread over the tortillas on a baking sheet.
  - Scatter with the vegetables and bake for 7 minutes until the edges are dark and crisp.
  - Toss the sliced chicory and broken walnuts with the vinegar and remaining oil to serve alongside.
illustration: { layout: flatbread, blended: [quark, half-fat crème fraîche] }
