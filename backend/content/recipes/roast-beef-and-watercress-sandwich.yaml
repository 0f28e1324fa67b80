title: Roast beef and watercress sandwich
mealType: lunch
cuisine: British
prepMinutes: 18
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean beef steak: 200 g
  watercress: 50 g
  cooked beetroot: 160 g
  red onion: 0.5
  low-fat Greek yogurt: 40 g
  horseradish sauce: 1 tbsp
  rapeseed oil: 2 tsp
  red wine vinegar: 2 tsp
  black pepper: 0.5 tsp
steps:
  - Rub the beef with the oil and pepper. Pan-roast over a high heat for 3 minutes a side until well browned and pink within, then rest for 5 minutes.
  - Finely slice the onion and beetroot and toss with the vinegar.
  - Mix the yogurt and horseradish and spread over the bread.
  - Carve the beef as thinly as you can and sandwich it with the watercress. Serve the beetroot on the side.
illustration: { layout: sandwich, blended: [low-fat Greek yogurt, horseradish sauce] }
