title: Tempeh satay sticks
mealType: snack
cuisine: Indonesian
prepMinutes: 35
servings: 4
ingredients:
  tempeh: 220 g
  peanut butter: 40 g
  cucumber: 0.5
  tamari: 2.5 tsp
  lime: 1
  garlic clove: 1
  ground coriander: 1 tsp
  ground turmeric: 0.5 tsp
  chilli flakes: 0.25 tsp
  rapeseed oil: 2 tsp
steps:
  - Cut the tempeh into 2 cm cubes and simmer in water for 5 minutes. Drain, toss with the oil, crushed garlic, coriander, turmeric and half the tamari and leave for 10 minutes.
  - Whisk the peanut butter with the lime juice, chilli, remaining tamari and enough hot water to make a sauce.
  - Thread the tempeh onto skewers and griddle over a medium-high heat for 8 minutes, turning, until browned. Serve with the sauce and chunks of cucumber.
illustration: { layout: skewers, blended: [] }
