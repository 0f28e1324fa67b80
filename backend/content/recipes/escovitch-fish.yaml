title: Escovitch fish
mealType: dinner
cuisine: Jamaican
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 300 g
  sweet potatoes: 280 g
  carrot: 1
  red pepper: 1
  onion: 1
  Scotch bonnet chilli: 0.5
  cider vinegar: 4 tbsp
  ground allspice: 0.5 tsp
  dried thyme: 0.5 tsp
  black pepper: 0.5 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Slice the sweet potatoes into 1 cm rounds and boil for 10 minutes until tender.
  - Meanwhile, cut the carrot and red pepper into matchsticks and the onion and deseeded chilli into fine rings. Simmer with the vinegar, allspice, thyme and 4 tbsp water for 3 minutes.
  - Dry the sea bass and season with the salt and black pepper. Fry skin-side down in the oil over a medium-high heat for 4 minutes until crisp, then turn for 1 minute.
  - Heap the hot pickle over the fish and serve with the sweet potatoes.
illustration: { layout: plate, blended: [] }
