title: Vegetable bulgur upma
mealType: breakfast
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  bulgur wheat: 85 g
  frozen mixed vegetables: 200 g
  onion: 0.5
  cashews: 25 g
  fresh ginger: 10 g
  green chilli: 1
  rapeseed oil: 2 tsp
  mustard seeds: 1 tsp
  curry leaf: 10
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Fry the mustard seeds, cashews and curry leaves in the oil over a medium heat for a minute, until crackling.
  - Add the finely chopped onion, ginger and chilli and cook for 3 minutes, then stir in the bulgur to coat.
  - Add the vegetables, salt and 280 ml boiling water. Cover and simmer for 12 minutes, until soft and moist.
  - Fluff up with the lemon juice.
illustration: { layout: pilaf, blended: [] }
