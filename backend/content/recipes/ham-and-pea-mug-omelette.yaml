title: Ham and pea mug omelette
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 1
ingredients:
  egg: 2
  frozen peas: 70 g
  lean ham: 25 g
  semi-skimmed milk: 20 ml
  spring onion: 1
  slice of wholemeal bread: 1
  rapeseed oil: 0.5 tsp
  black pepper: 0.125 tsp
steps:
  - Oil a large microwave-safe mug for each person. Add the peas and microwave on high for 45 seconds, then drain.
  - Crack in the eggs and beat thoroughly with the milk and pepper. Stir in the chopped ham and spring onion.
  - Microwave one mug at a time for 45 seconds, stir, then cook in 20-second bursts until just set.
  - Stand for a minute while you toast the bread to go with it.
illustration: { layout: omelette, blended: [egg, semi-skimmed milk] }
