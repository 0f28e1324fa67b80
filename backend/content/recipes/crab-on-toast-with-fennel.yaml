title: Crab on toast with fennel
mealType: lunch
cuisine: British
prepMinutes: 12
servings: 2
ingredients:
  slice of wholemeal bread: 4
  white crab meat: 140 g
  fennel bulb: 1
  apple: 0.5
  low-fat Greek yogurt: 50 g
  red chilli: 0.5
  lemon: 1
  fresh parsley: 10 g
  olive oil: 4 tsp
steps:
  - Shave the fennel as finely as possible and cut the apple into matchsticks. Toss with half the lemon juice and half the oil.
  - Check the crab for shell. Fold it with the yogurt, finely chopped chilli and parsley, a little grated lemon zest and the remaining juice.
  - Toast the bread until well browned and drizzle with the remaining oil.
  - Pile on the crab and serve at once with the fennel salad.
illustration: { layout: toast, blended: [low-fat Greek yogurt] }
