title: Dutch baby with peaches
mealType: breakfast
cuisine: American
prepMinutes: 30
servings: 2
ingredients:
  egg: 3
  wholemeal flour: 60 g
  semi-skimmed milk: 130 ml
  peach: 2
  flaked almonds: 15 g
  rapeseed oil: 2 tsp
  vanilla extract: 1 tsp
  ground ginger: 0.25 tsp
steps:
  - Put an ovenproof frying pan in the oven and heat to 220 °C (200 °C fan).
  - Whisk the eggs, flour, milk and vanilla until smooth and rest for 10 minutes.
  - Swirl the oil around the hot pan, pour in the batter and bake for 15 minutes without opening the door, until risen and brown.
  - Stone and slice the peaches, toss with the ginger and tumble into the hollow. Scatter with the almonds and serve at once.
illustration: { layout: pancakes, blended: [egg, wholemeal flour, semi-skimmed milk] }
