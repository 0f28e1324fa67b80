title: Broad beans and eggs on flatbread
mealType: breakfast
cuisine: Iraqi
prepMinutes: 20
servings: 2
ingredients:
  frozen broad beans: 250 g
  egg: 3
  wholemeal chapati: 2
  onion: 0.5
  rapeseed oil: 2 tsp
  dried mint: 1 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Simmer the beans with the salt in 300 ml water for 7 minutes, until tender.
  - Meanwhile, fry the thinly sliced onion in the oil over a medium heat for 6 minutes. Pour in the roughly beaten eggs and cook for 2 minutes, until set.
  - Lay the chapatis on plates and moisten with a few spoonfuls of the bean water.
  - Top with the drained beans and torn eggs, then the mint and lemon juice.
illustration: { layout: flatbread, blended: [] }
