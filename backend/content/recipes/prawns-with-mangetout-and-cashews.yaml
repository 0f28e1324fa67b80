title: Prawns with mangetout and cashews
mealType: dinner
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  raw peeled prawns: 250 g
  mangetout: 250 g
  cashews: 35 g
  wholewheat noodles: 80 g
  spring onion: 3
  fresh ginger: 15 g
  garlic clove: 2
  Shaoxing wine: 1 tbsp
  reduced-salt soy sauce: 1 tbsp
  cornflour: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Boil the noodles for 5 minutes and drain. Slice the spring onions, ginger and garlic. Pat the prawns dry and toss with the cornflour.
  - Warm the oil in a wok over a medium heat and fry the cashews for 1 minute until golden. Scoop them out.
  - Turn the heat to high and stir-fry the mangetout, ginger and garlic for 1 minute, then the prawns for 3 minutes until pink throughout.
  - Splash in the wine, soy sauce and 3 tbsp water. Toss with the cashews and spring onions and pile onto the noodles.
illustration: { layout: stir_fry, blended: [] }
