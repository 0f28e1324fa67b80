title: Tempeh Reuben
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  slice of rye bread: 4
  tempeh: 160 g
  sauerkraut: 35 g
  white cabbage: 120 g
  reduced-fat Cheddar: 25 g
  low-fat Greek yogurt: 40 g
  tomato purée: 2 tsp
  cider vinegar: 1 tbsp
  smoked paprika: 1 tsp
  caraway seeds: 0.5 tsp
  rapeseed oil: 2 tsp
steps:
  - Slice the tempeh thinly and fry in the oil over a medium heat for 3 minutes a side. Add the paprika, half the vinegar and 60 ml water and bubble until dry.
  - Finely shred the cabbage and scrunch with the sauerkraut, caraway and remaining vinegar.
  - Mix the yogurt and tomato purée and spread on the bread. Fill with tempeh, grated cheese and some cabbage.
  - Toast in the wiped pan for 2 minutes a side until the cheese melts. Serve with the remaining cabbage.
illustration: { layout: sandwich, blended: [low-fat Greek yogurt, tomato purée] }
