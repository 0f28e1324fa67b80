title: Toast Skagen
mealType: lunch
cuisine: Swedish
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  raw peeled prawns: 220 g
  half-fat crème fraîche: 35 g
  skyr: 50 g
  light mayonnaise: 2 tsp
  horseradish sauce: 1 tsp
  fresh dill: 15 g
  shallot: 1
  lemon: 0.5
  Little Gem lettuce: 2
  rapeseed oil: 2 tsp
steps:
  - Drop the prawns into simmering water for 2–3 minutes until pink right through. Chill in cold water, dry and chop roughly.
  - Fold with the crème fraîche, skyr, mayonnaise, horseradish, minced shallot and most of the dill, chopped.
  - Brush the bread with the oil and fry over a medium heat for 2 minutes a side until golden.
  - Mound the prawns on top with the remaining dill. Serve with lettuce wedges and the lemon for squeezing.
illustration: { layout: toast, blended: [half-fat crème fraîche, skyr, light mayonnaise] }
