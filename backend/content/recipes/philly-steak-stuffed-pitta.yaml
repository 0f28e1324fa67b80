title: Philly steak stuffed pitta
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  wholemeal pitta: 2
  lean beef steak: 200 g
  green pepper: 2
  onion: 1
  chestnut mushrooms: 120 g
  reduced-fat mozzarella: 45 g
  Worcestershire sauce: 2 tsp
  rapeseed oil: 2 tsp
  black pepper: 0.5 tsp
steps:
  - Thinly slice the peppers, onion and mushrooms. Fry in half the oil over a high heat for 7 minutes until soft and browned, then push aside.
  - Shave the steak across the grain. Sear in the remaining oil for 2 minutes, then mix with the vegetables, Worcestershire sauce and black pepper.
  - Tear over the mozzarella, cover and leave off the heat for 1 minute to melt.
  - Toast and split the pittas and pack in the filling.
illustration: { layout: sandwich, blended: [] }
