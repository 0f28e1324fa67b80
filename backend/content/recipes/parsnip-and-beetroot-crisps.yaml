title: Parsnip and beetroot crisps
mealType: snack
cuisine: British
prepMinutes: 60
servings: 3
ingredients:
  parsnip: 2
  beetroot: 200 g
  rapeseed oil: 1 tbsp
  dried thyme: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Scrub the parsnips and beetroot, slice 1–2 mm thick on a mandoline and blot very dry.
  - Toss each separately with the oil and thyme and spread on lined trays without overlapping.
  - Bake for 35–45 minutes, turning halfway and lifting out each slice as it dries and curls. The parsnips will be ready first.
  - Sprinkle with the salt and leave for 5 minutes to crisp.
illustration: { layout: nibbles, blended: [] }
