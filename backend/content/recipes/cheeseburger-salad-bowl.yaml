title: Cheeseburger salad bowl
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 240 g
  romaine lettuce: 250 g
  tomato: 2
  red onion: 1
  slice of wholemeal bread: 2
  reduced-fat Cheddar: 30 g
  gherkins: 30 g
  low-fat Greek yogurt: 70 g
  tomato purée: 2 tsp
  Dijon mustard: 2 tsp
  sesame seeds: 8 g
  black pepper: 0.5 tsp
steps:
  - Press the mince in rough clumps into a very hot non-stick pan. Leave for 3 minutes to form a crust, then add the pepper and half the onion, chopped, and stir for 5 minutes until cooked through.
  - Grate over the cheese and let it melt.
  - Mix the yogurt, tomato purée and mustard with a splash of water. Toast and cube the bread.
  - Fill bowls with shredded lettuce, sliced tomatoes, gherkins and the remaining onion. Add the beef, croutons, sauce and sesame seeds.
illustration: { layout: salad, blended: [low-fat Greek yogurt, tomato purée] }
