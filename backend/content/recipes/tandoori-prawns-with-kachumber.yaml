title: Tandoori prawns with kachumber
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 280 g
  low-fat Greek yogurt: 70 g
  tomato: 2
  cucumber: 0.5
  red onion: 0.5
  wholemeal chapati: 2
  fresh ginger: 10 g
  garlic clove: 2
  garam masala: 2 tsp
  paprika: 2 tsp
  lemon: 1
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Mix the yogurt, spices, oil, grated ginger and garlic with half the lemon juice. Dry the prawns, stir them in and leave for 8 minutes.
  - Heat the grill to high. Dice the tomatoes, cucumber and onion and season with the salt and remaining juice.
  - Thread the prawns on to metal skewers and grill for 2–3 minutes a side until opaque and scorched at the tips.
  - Serve with the kachumber and warmed chapatis.
illustration: { layout: skewers, blended: [low-fat Greek yogurt] }
