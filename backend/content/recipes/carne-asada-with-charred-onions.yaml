title: Carne asada with charred onions
mealType: dinner
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 280 g
  spring onion: 10
  tinned pinto beans (drained): 160 g
  corn tortilla: 4
  tomato: 2
  jalapeño: 1
  garlic clove: 2
  lime: 1
  ground cumin: 1 tsp
  fresh coriander: 10 g
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Rub the steak with the crushed garlic, cumin and half each of the lime juice, oil and salt.
  - Chop the tomatoes, jalapeño and coriander and mix with the remaining lime juice and salt. Warm the beans in a splash of water.
  - Sear the steak on a smoking griddle for 2–3 minutes a side, then rest for 5. Meanwhile, toss the whole spring onions in the remaining oil and griddle for 4 minutes until blackened in patches.
  - Slice the beef across the grain and serve with the onions, beans, salsa and griddle-warmed tortillas.
illustration: { layout: plate, blended: [] }
