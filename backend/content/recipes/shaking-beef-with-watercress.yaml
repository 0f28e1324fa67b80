title: Shaking beef with watercress
mealType: dinner
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 280 g
  watercress: 100 g
  tomato: 2
  red onion: 1
  garlic clove: 4
  oyster sauce: 2 tsp
  reduced-salt soy sauce: 2 tsp
  rice vinegar: 1 tbsp
  lime: 1
  black pepper: 1 tsp
  rapeseed oil: 1 tbsp
  bulgur wheat: 80 g
steps:
  - Cut the beef into 2 cm cubes and toss with the crushed garlic, oyster sauce and soy sauce. Boil the bulgur for 10 minutes and drain.
  - Meanwhile, slice the onion finely and steep in the vinegar. Arrange the watercress and sliced tomatoes on plates and scatter the onion on top.
  - Heat the oil in a wok until smoking. Sear the beef undisturbed for 1 minute, then shake the pan for 2–3 minutes until browned on every side.
  - Tip over the salad. Serve with the bulgur and the lime juice mixed with the pepper for dipping.
illustration: { layout: plate, blended: [] }
