title: Crispy chickpea and radish salad
mealType: lunch
cuisine: Everyday
prepMinutes: 18
servings: 2
ingredients:
  tinned chickpeas (drained): 300 g
  radishes: 200 g
  Little Gem lettuce: 2
  avocado: 0.5
  fresh dill: 10 g
  za'atar: 2 tsp
  lemon: 1
  Dijon mustard: 1 tsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Rinse the chickpeas and rub them very dry in a tea towel. Fry in half the oil over a medium-high heat for 10 minutes, shaking often, until crackly. Toss with the za'atar and salt.
  - Meanwhile, whisk the lemon juice, mustard and remaining oil with the chopped dill.
  - Slice half the radishes and quarter the rest. Dress with the lettuce leaves and cubed avocado.
  - Tip the hot chickpeas over the top and eat while they are crisp.
illustration: { layout: salad, blended: [] }
