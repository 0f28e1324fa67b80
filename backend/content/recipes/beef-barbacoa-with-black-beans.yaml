title: Beef barbacoa with black beans
mealType: dinner
cuisine: Mexican
prepMinutes: 185
servings: 4
ingredients:
  lean stewing beef: 560 g
  tinned black beans (drained): 400 g
  corn tortilla: 8
  onion: 1.5
  radishes: 150 g
  garlic clove: 5
  chipotle paste: 2 tbsp
  cider vinegar: 2 tbsp
  ground cumin: 1 tbsp
  dried oregano: 2 tsp
  ground cloves: 0.125 tsp
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Blend two-thirds of the onion with the garlic, chipotle, vinegar, cumin, oregano, cloves, salt and 300 ml water.
  - Brown the beef in large pieces in the oil in a casserole over a high heat. Pour over the sauce, cover tightly and bake for 2½ hours until falling apart.
  - Shred the meat in the pot, add the beans and simmer on the hob for 8 minutes until juicy rather than wet.
  - Finely chop the radishes and remaining onion and toss with the lime juice. Pile the beef into warmed tortillas and spoon this on top.
illustration: { layout: tacos, blended: [] }
