title: Jamaican curried lamb
mealType: dinner
cuisine: Jamaican
prepMinutes: 125
servings: 4
ingredients:
  lean lamb leg: 600 g
  potatoes: 500 g
  onion: 2
  carrot: 3
  spring onion: 4
  garlic clove: 5
  fresh ginger: 25 g
  curry powder: 3 tbsp
  ground allspice: 1 tsp
  fresh thyme: 6 g
  Scotch bonnet chilli: 1
  rapeseed oil: 2 tbsp
  salt: 0.625 tsp
  Savoy cabbage: 400 g
steps:
  - Cube the lamb and rub with the grated garlic and ginger, allspice, salt and half the curry powder. Chill for 20 minutes.
  - Toast the remaining curry powder in the oil over a medium heat for 1 minute. Brown the lamb in it, then add the chopped onions for 5 minutes.
  - Add the thyme, spring onions, whole chilli and 600 ml water. Cover and simmer for 50 minutes.
  - Add the potatoes and carrots in chunks and cook uncovered for 30 minutes until the lamb is tender. Remove the chilli and thyme stalks and serve with the cabbage, shredded and steamed for 4 minutes.
illustration: { layout: stew, blended: [onion] }
