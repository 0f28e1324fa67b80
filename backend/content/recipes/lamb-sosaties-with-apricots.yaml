title: Lamb sosaties with apricots
mealType: dinner
cuisine: South African
prepMinutes: 90
servings: 2
ingredients:
  lean lamb leg: 280 g
  dried apricots: 45 g
  red onion: 1
  green pepper: 1
  garlic clove: 2
  curry powder: 1 tbsp
  cider vinegar: 2 tbsp
  tamarind paste: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  bulgur wheat: 55 g
  rocket: 50 g
steps:
  - Warm the oil with the curry powder and crushed garlic for 1 minute. Stir in the vinegar, tamarind and salt and cool.
  - Cube the lamb, coat in the marinade and chill for 1 hour. Soak the apricots in boiling water for 15 minutes.
  - Cut the onion and pepper into squares and thread onto metal skewers with the lamb and apricots. Grill on high for 10–12 minutes, turning, until charred outside and just pink within.
  - Meanwhile, boil the bulgur for 10 minutes, drain and toss with the rocket. Rest the skewers on top.
illustration: { layout: skewers, blended: [] }
