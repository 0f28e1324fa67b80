title: Turkey and sweet potato hash
mealType: breakfast
cuisine: American
prepMinutes: 30
servings: 2
ingredients:
  lean turkey mince: 200 g
  sweet potatoes: 280 g
  red onion: 0.5
  kale: 80 g
  rapeseed oil: 2 tsp
  smoked paprika: 1 tsp
  dried thyme: 0.5 tsp
  cider vinegar: 1 tsp
  salt: 0.25 tsp
steps:
  - Cut the unpeeled sweet potatoes into 1 cm dice and chop the onion. Fry in the oil over a medium heat, covered, for 10 minutes, stirring occasionally.
  - Push aside, turn up the heat and add the turkey, paprika, thyme and salt. Fry for 7 minutes, breaking it up, until browned and cooked through.
  - Toss in the shredded kale with a splash of water and cook for 3 minutes.
  - Sharpen with the vinegar and serve.
illustration: { layout: scramble, blended: [] }
