title: Ful medames
mealType: breakfast
cuisine: Egyptian
prepMinutes: 15
servings: 2
ingredients:
  tinned fava beans (drained): 360 g
  tomato: 2
  spring onion: 2
  garlic clove: 2
  tahini: 15 g
  olive oil: 1 tbsp
  ground cumin: 1.5 tsp
  lemon: 1
  fresh parsley: 10 g
steps:
  - Rinse the beans and simmer with the cumin and 150 ml water for 8 minutes, until very soft.
  - Mash roughly in the pan with the crushed garlic, tahini and most of the lemon juice.
  - Finely chop the tomatoes, spring onions and parsley and toss with the remaining juice.
  - Spread the beans in shallow bowls, heap the salad in the middle and pour the oil around it.
illustration: { layout: dip, blended: [tinned fava beans (drained), tahini] }
