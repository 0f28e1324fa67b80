title: Kosambari with carrot and cucumber
mealType: snack
cuisine: Indian
prepMinutes: 25
servings: 3
ingredients:
  dried moong dal: 60 g
  carrot: 2
  cucumber: 0.5
  desiccated coconut: 9 g
  green chilli: 1
  curry leaf: 8
  mustard seeds: 1 tsp
  rapeseed oil: 2 tsp
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Rinse the dal and boil it in plenty of water for 10 minutes, until tender but whole. Drain and cool under the tap.
  - Coarsely grate the carrots and finely dice the cucumber. Toss with the dal and coconut.
  - Heat the oil in a small pan over a medium heat. Add the mustard seeds and, when they pop, the curry leaves and chopped chilli for 20 seconds.
  - Pour over the salad and stir in the lemon juice and salt just before eating.
illustration: { layout: salad, blended: [] }
