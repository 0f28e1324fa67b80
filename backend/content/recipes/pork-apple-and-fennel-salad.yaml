title: Pork, apple and fennel salad
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 260 g
  fennel bulb: 1.5
  apple: 1
  watercress: 50 g
  hazelnuts: 20 g
  fennel seeds: 1 tsp
  wholegrain mustard: 2 tsp
  cider vinegar: 4 tsp
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Crush the fennel seeds with the salt and press on to the pork. Fry in half the oil over a medium-high heat for 4 minutes a side until cooked through. Rest on a plate.
  - Off the heat, stir the vinegar, mustard, remaining oil and a splash of water into the pan.
  - Shave the fennel bulb, slice the apple thinly and toss with the watercress and warm dressing.
  - Slice the pork and lay it on top with the chopped hazelnuts.
illustration: { layout: salad, blended: [] }
