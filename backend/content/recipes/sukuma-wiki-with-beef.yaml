title: Sukuma wiki with beef
mealType: dinner
cuisine: Kenyan
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 250 g
  spring greens: 320 g
  tomato: 2
  onion: 1
  garlic clove: 2
  green chilli: 1
  ground cumin: 1 tsp
  ground coriander: 2 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  polenta: 65 g
steps:
  - Chop the onion, garlic and chilli. Fry with the mince in the oil over a high heat for 6 minutes until no pink remains.
  - Meanwhile, roll up the greens and shred finely, and chop the tomatoes.
  - Stir the cumin, coriander, salt and tomatoes into the beef for 2 minutes. Add the greens and toss for 5 minutes until tender but still bright.
  - While they cook, whisk quick-cook polenta into 260 ml boiling water and beat over a low heat for 4 minutes until stiff. Serve in a mound beside the greens.
illustration: { layout: stir_fry, blended: [] }
