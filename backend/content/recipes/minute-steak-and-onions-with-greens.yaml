title: Minute steak and onions with greens
mealType: dinner
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 260 g
  onion: 2
  spring greens: 250 g
  new potatoes: 260 g
  rapeseed oil: 4 tsp
  Dijon mustard: 2 tsp
  cider vinegar: 2 tsp
  dried sage: 0.5 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Quarter the potatoes and boil for 12 minutes, adding the shredded greens for the last 3. Drain.
  - Meanwhile, slice the onions thinly and fry with the sage in half the oil over a medium-high heat for 10 minutes until well browned. Stir in the mustard, vinegar and 75 ml water.
  - Bat the steak out to 5 mm thick, rub with the remaining oil, salt and pepper and sear in a very hot pan for 1 minute a side.
  - Rest briefly, then smother with the onions and serve with the greens and potatoes.
illustration: { layout: plate, blended: [] }
