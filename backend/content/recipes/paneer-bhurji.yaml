title: Paneer bhurji
mealType: breakfast
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  paneer: 80 g
  frozen peas: 120 g
  tomato: 2
  green pepper: 1
  onion: 0.5
  wholemeal chapati: 1
  fresh ginger: 8 g
  rapeseed oil: 1 tsp
  garam masala: 1 tsp
  ground turmeric: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Finely dice the onion and pepper and fry in the oil over a medium heat for 5 minutes.
  - Add the grated ginger, chopped tomatoes, turmeric and salt and cook for 4 minutes, until soft.
  - Stir in the peas and cook for 2 minutes, then crumble in the paneer with the garam masala. Heat for just 2 minutes so it stays tender.
  - Serve with the chapati, warmed and torn.
illustration: { layout: scramble, blended: [paneer] }
