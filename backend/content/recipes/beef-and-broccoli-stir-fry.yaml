title: Beef and broccoli stir-fry
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 260 g
  broccoli: 350 g
  wholewheat noodles: 90 g
  garlic clove: 3
  fresh ginger: 15 g
  oyster sauce: 2 tsp
  reduced-salt soy sauce: 1 tbsp
  Shaoxing wine: 1 tbsp
  cornflour: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Slice the beef thinly across the grain and toss with the cornflour and wine. Cut the broccoli into small florets and chop the garlic and ginger.
  - Boil the noodles for 5 minutes, adding the broccoli for the last 2, and drain.
  - Heat the oil in a wok until smoking. Sear the beef for 1 minute without moving it, then toss with the garlic and ginger for 1 minute more.
  - Add the broccoli, oyster sauce, soy sauce and 75 ml water. Bubble for 1 minute until glossy and serve over the noodles.
illustration: { layout: stir_fry, blended: [] }
