title: Minted pea dip with radishes
mealType: snack
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  frozen peas: 180 g
  radishes: 140 g
  fresh mint: 8 g
  spring onion: 1
  olive oil: 2 tsp
  lemon: 0.5
  black pepper: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Boil the peas for 2 minutes, then drain and cool under the cold tap to keep them bright.
  - Blend with the mint leaves, chopped spring onion, oil, lemon juice, salt and pepper, adding a spoonful of water if needed, until nearly smooth.
  - Scrape into a bowl and serve with the radishes, halved if large.
illustration: { layout: dip, blended: [frozen peas, fresh mint] }
