title: Akuri spiced scrambled eggs
mealType: breakfast
cuisine: Indian
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  red onion: 1
  tomato: 1
  green chilli: 1
  fresh ginger: 5 g
  fresh coriander: 10 g
  slice of wholemeal bread: 2
  rapeseed oil: 2 tsp
  ground cumin: 0.5 tsp
  ground turmeric: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the onion and fry in the oil over a medium heat for 5 minutes, until golden at the edges.
  - Add the grated ginger, chopped chilli, cumin, turmeric and salt, then the diced tomato. Cook for 2 minutes.
  - Turn the heat right down, pour in the beaten eggs and stir for 3 minutes, until only just set.
  - Fold in the chopped coriander and serve on the toasted bread.
illustration: { layout: scramble, blended: [egg] }
