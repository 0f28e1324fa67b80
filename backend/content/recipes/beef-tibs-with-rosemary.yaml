title: Beef tibs with rosemary
mealType: dinner
cuisine: Ethiopian
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 280 g
  red onion: 1
  green pepper: 1
  tomato: 2
  jalapeño: 2
  garlic clove: 3
  fresh rosemary: 4 g
  berbere: 2 tsp
  ghee: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, cut the beef into 2 cm cubes and slice the onion, pepper, tomatoes, jalapeños and garlic.
  - Heat the oil in a heavy pan until smoking. Sprinkle the beef with the salt, sear for 3 minutes and lift out.
  - Fry the onion, pepper and rosemary sprigs for 3 minutes, then add the garlic, tomatoes, jalapeños and berbere for 2.
  - Return the beef with the ghee and toss for 1 minute until sizzling and juicy. Discard the rosemary stalks and serve with the bulgur.
illustration: { layout: stir_fry, blended: [] }
