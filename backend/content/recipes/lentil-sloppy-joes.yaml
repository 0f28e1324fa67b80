title: Lentil sloppy joes
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned green lentils (drained): 240 g
  green pepper: 1
  onion: 0.5
  passata: 180 g
  tomato purée: 1 tbsp
  smoked paprika: 1.5 tsp
  garlic granules: 0.5 tsp
  Dijon mustard: 1 tsp
  cider vinegar: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Finely dice the onion and pepper and fry in the oil over a medium heat for 6 minutes until soft.
  - Stir in the tomato purée, paprika and garlic for 1 minute. Add the passata, rinsed lentils, mustard and vinegar.
  - Simmer for 7 minutes, crushing some lentils, until thick enough to heap on a spoon.
  - Toast the bread and sandwich it with the hot filling, letting it spill over the sides.
illustration: { layout: sandwich, blended: [passata, tomato purée] }
