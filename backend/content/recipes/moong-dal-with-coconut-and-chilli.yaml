title: Moong dal with coconut and chilli
mealType: breakfast
cuisine: Sri Lankan
prepMinutes: 20
servings: 2
ingredients:
  dried moong dal: 140 g
  desiccated coconut: 18 g
  shallot: 2
  tomato: 1
  chilli flakes: 1 tsp
  lime: 1
  salt: 0.25 tsp
steps:
  - Rinse the dal, tip it into plenty of boiling water and cook for 15 minutes, until tender but still in separate grains.
  - Meanwhile, moisten the coconut with 2 tbsp hot water.
  - Pound the chopped shallots, chilli flakes and half the salt to a rough relish, then add the diced tomato and lime juice.
  - Drain the dal, toss with the coconut and remaining salt and serve with the relish.
illustration: { layout: grain_bowl, blended: [] }
