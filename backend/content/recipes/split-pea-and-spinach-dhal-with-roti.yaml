title: Split pea and spinach dhal with roti
mealType: dinner
cuisine: Trinidadian
prepMinutes: 70
servings: 2
ingredients:
  dried yellow split peas: 120 g
  spinach: 200 g
  onion: 0.5
  garlic clove: 5
  ground turmeric: 1 tsp
  cumin seeds: 2 tsp
  Scotch bonnet chilli: 1
  wholemeal flour: 70 g
  baking powder: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Boil the rinsed split peas in 900 ml water for 10 minutes. Add the chopped onion, turmeric and whole chilli and simmer, half covered, for 45 minutes until soft.
  - Meanwhile, knead the flour and baking powder with 45 ml water. Rest for 20 minutes, roll into rounds and cook in a hot dry pan for 2 minutes a side until puffed.
  - Remove the chilli, whisk the dhal smooth and stir in the salt and chopped spinach for 2 minutes.
  - Fry the sliced garlic and cumin in the oil until deep brown, tip into the dhal and serve with the roti.
illustration: { layout: stew, blended: [dried yellow split peas] }
