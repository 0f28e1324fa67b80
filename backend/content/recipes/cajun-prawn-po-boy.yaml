title: Cajun prawn po' boy
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  slice of wholemeal bread: 4
  raw peeled prawns: 200 g
  polenta: 20 g
  white cabbage: 160 g
  tomato: 1
  Cajun seasoning: 1.5 tsp
  light mayonnaise: 1 tbsp
  low-fat Greek yogurt: 50 g
  wholegrain mustard: 1 tsp
  lemon: 0.5
  rapeseed oil: 1 tbsp
steps:
  - Mix the mayonnaise, yogurt, mustard and lemon juice. Shred the cabbage finely and toss with half of this sauce.
  - Roll the damp prawns in the polenta and Cajun seasoning. Fry in the oil over a medium-high heat for 2 minutes a side until crisp and opaque throughout.
  - Lightly toast the bread and spread with the remaining sauce.
  - Fill with sliced tomato, the hot prawns and a handful of slaw, serving the rest alongside.
illustration: { layout: sandwich, blended: [light mayonnaise, low-fat Greek yogurt] }
