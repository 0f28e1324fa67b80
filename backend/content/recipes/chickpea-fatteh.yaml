title: Chickpea fatteh
mealType: breakfast
cuisine: Syrian
prepMinutes: 15
servings: 2
ingredients:
  tinned chickpeas (drained): 220 g
  low-fat Greek yogurt: 200 g
  wholemeal pitta: 1
  tahini: 20 g
  pomegranate seeds: 30 g
  garlic clove: 1
  lemon: 0.5
  ground cumin: 1 tsp
  fresh parsley: 5 g
steps:
  - Split the pitta, snip it into squares and toast under a medium grill for 3 minutes, until brittle.
  - Simmer the rinsed chickpeas with the cumin in just enough water to cover for 6 minutes.
  - Whisk the yogurt with the tahini, crushed garlic and lemon juice.
  - Layer the pitta, hot chickpeas and a few spoonfuls of their water in bowls. Blanket with the yogurt, add the pomegranate and chopped parsley and eat at once.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt, tahini] }
