title: Warm trout and spelt salad
mealType: lunch
cuisine: Swedish
prepMinutes: 30
servings: 2
ingredients:
  trout fillet: 220 g
  pearled spelt: 90 g
  asparagus: 160 g
  radishes: 80 g
  fresh dill: 15 g
  wholegrain mustard: 1 tbsp
  honey: 0.5 tsp
  cider vinegar: 1 tbsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Simmer the spelt for 22 minutes until tender, adding the asparagus, cut into short lengths, for the last 3. Drain.
  - Meanwhile, season the trout with the salt and grill under a high heat for 6 minutes until it flakes.
  - Beat the mustard, honey and vinegar, then slowly add the oil and the chopped dill.
  - Toss the spelt, asparagus and sliced radishes in this sauce and break the trout over the top, leaving the skin behind.
illustration: { layout: grain_bowl, blended: [] }
