title: Pork souvlaki with tzatziki
mealType: dinner
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  pork fillet: 280 g
  wholemeal pitta: 2
  green pepper: 1
  red onion: 1
  tomato: 2
  cucumber: 0.5
  low-fat Greek yogurt: 120 g
  garlic clove: 2
  lemon: 1
  dried oregano: 2 tsp
  olive oil: 1 tbsp
steps:
  - Heat the grill to high. Cut the pork into 2 cm cubes and toss with the oil, oregano, half the lemon juice and half the crushed garlic.
  - Thread on to metal skewers with pieces of pepper and onion. Grill for 10 minutes, turning, until browned and cooked through. Warm the pittas for the last minute.
  - Meanwhile, grate the cucumber, squeeze it dry and stir into the yogurt with the remaining garlic.
  - Squeeze the rest of the lemon over the skewers and serve with the tzatziki, pittas and sliced tomatoes.
illustration: { layout: skewers, blended: [low-fat Greek yogurt] }
