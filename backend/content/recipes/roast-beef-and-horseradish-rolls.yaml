title: Roast beef and horseradish rolls
mealType: snack
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 150 g
  watercress: 40 g
  0% Greek yogurt: 40 g
  horseradish sauce: 1 tbsp
  rapeseed oil: 1 tsp
  black pepper: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Rub the steak with the oil, pepper and salt. Pan-roast in a very hot frying pan for 2–3 minutes a side, browning the edges too, then rest for 8 minutes.
  - Stir the horseradish into the yogurt.
  - Carve the beef on a slant into wide, very thin slices. Spread each with the sauce, lay a few watercress sprigs across it and roll up.
illustration: { layout: snack_plate, blended: [] }
