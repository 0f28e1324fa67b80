title: Masala dosa with sambar
mealType: lunch
cuisine: Indian
prepMinutes: 75
servings: 2
ingredients:
  dried moong dal: 90 g
  new potatoes: 160 g
  dried red lentils: 45 g
  aubergine: 0.5
  tomato: 1
  onion: 1
  fresh ginger: 10 g
  mustard seeds: 1 tsp
  curry leaf: 10
  ground turmeric: 0.5 tsp
  curry powder: 2 tsp
  tamarind paste: 1 tsp
  rapeseed oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Soak the moong dal in hot water for 45 minutes. Drain and blend with the ginger, a third of the salt and about 120 ml water to a pouring batter.
  - Meanwhile, simmer the lentils, diced aubergine and tomato, curry powder, tamarind and another third of the salt in 450 ml water for 25 minutes.
  - Boil the potatoes for 18 minutes. Fry the mustard seeds, curry leaves and sliced onion in half the oil for 6 minutes, then crush in the potatoes, turmeric and remaining salt.
  - Spread ladlefuls of batter thinly in a medium-hot pan, drizzle with the remaining oil and cook for 3 minutes until crisp. Fold around the potato and serve with the sambar.
illustration: { layout: pancakes, blended: [dried moong dal] }
