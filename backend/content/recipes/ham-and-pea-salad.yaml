title: Ham and pea salad
mealType: lunch
cuisine: British
prepMinutes: 18
servings: 2
ingredients:
  lean ham: 90 g
  frozen peas: 260 g
  new potatoes: 220 g
  Little Gem lettuce: 1
  radishes: 80 g
  fresh mint: 10 g
  rapeseed oil: 2 tbsp
  cider vinegar: 1 tbsp
  wholegrain mustard: 2 tsp
steps:
  - Slice the potatoes thickly and boil for 10 minutes until tender, adding the peas for the last 2. Drain.
  - Whisk the mustard, vinegar and oil in a large bowl. Tip in the warm vegetables and crush a few peas into the dressing.
  - Cut the lettuce into thin wedges, slice the radishes and tear the mint, then fold them in.
  - Pull the ham into shreds and scatter it over the top.
illustration: { layout: salad, blended: [] }
