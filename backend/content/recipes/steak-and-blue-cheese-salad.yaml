title: Steak and blue cheese salad
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 240 g
  romaine lettuce: 200 g
  green beans: 180 g
  cherry tomatoes: 160 g
  red onion: 1
  blue cheese: 25 g
  pecans: 15 g
  olive oil: 1 tbsp
  balsamic vinegar: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Rub the steak and thickly sliced onion with half the oil, the salt and pepper. Griddle over a high heat for 3 minutes a side, then rest the steak for 5 minutes while the onion softens.
  - Boil the trimmed beans for 4 minutes and refresh.
  - Whisk the vinegar and remaining oil with the resting juices. Toss with the torn lettuce, beans, onion and halved tomatoes.
  - Slice the steak across the grain and add with the crumbled cheese and pecans.
illustration: { layout: salad, blended: [] }
