title: Sprout and butter bean hash
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  Brussels sprouts: 300 g
  tinned butter beans (drained): 280 g
  red onion: 0.5
  garlic clove: 1
  olive oil: 4 tsp
  wholegrain mustard: 2 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Rinse the beans and dry them well. Fry in half the oil over a medium-high heat for 5 minutes, until the skins split and crisp, then tip out.
  - Shred the sprouts and slice the onion. Fry in the remaining oil for 6 minutes, stirring only occasionally so they char.
  - Add the crushed garlic, mustard, pepper and a splash of water.
  - Return the beans, toss for a minute and finish with the lemon juice.
illustration: { layout: scramble, blended: [] }
