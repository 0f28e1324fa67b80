title: Sweet potato with peppery egg sauce
mealType: breakfast
cuisine: Nigerian
prepMinutes: 25
servings: 2
ingredients:
  sweet potatoes: 300 g
  egg: 4
  tomato: 2
  red pepper: 1
  onion: 0.5
  Scotch bonnet chilli: 0.25
  rapeseed oil: 2 tsp
  curry powder: 0.5 tsp
  dried thyme: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Cut the sweet potatoes into thick rounds and boil for 12 minutes, until tender.
  - Meanwhile, chop the onion, pepper, tomatoes and deseeded chilli. Fry in the oil with the curry powder, thyme and salt over a medium heat for 9 minutes, until reduced.
  - Pour in the beaten eggs, leave for a minute, then fold gently for 2 minutes, until set in large curds.
  - Spoon over the drained sweet potato.
illustration: { layout: scramble, blended: [egg, tomato] }
