title: Prawn Marie Rose sandwich
mealType: lunch
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  raw peeled prawns: 180 g
  avocado: 0.5
  Little Gem lettuce: 1
  cucumber: 0.5
  light mayonnaise: 4 tsp
  low-fat Greek yogurt: 40 g
  tomato purée: 2 tsp
  lemon: 0.5
  cayenne pepper: 0.125 tsp
steps:
  - Simmer the prawns for 2–3 minutes until pink and opaque. Cool in cold water, pat dry and halve any large ones.
  - Stir the mayonnaise, yogurt, tomato purée and cayenne with half the lemon juice, then fold in the prawns.
  - Mash the avocado with the remaining juice and spread it over half the bread.
  - Top with shredded lettuce and the prawns, close and halve. Serve with the cucumber, cut into batons.
illustration: { layout: sandwich, blended: [light mayonnaise, low-fat Greek yogurt, tomato purée] }
