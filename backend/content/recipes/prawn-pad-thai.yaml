title: Prawn pad Thai
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  brown rice noodles: 80 g
  raw peeled prawns: 200 g
  egg: 1
  beansprouts: 200 g
  Savoy cabbage: 150 g
  spring onion: 4
  garlic clove: 2
  unsalted peanuts: 25 g
  tamarind paste: 1 tbsp
  fish sauce: 1.5 tsp
  soft brown sugar: 1 tsp
  chilli flakes: 0.5 tsp
  lime: 1
  rapeseed oil: 1 tbsp
steps:
  - Boil the noodles for 3 minutes and rinse. Mix the tamarind, fish sauce, sugar and 3 tbsp water. Shred the cabbage and spring onions and chop the garlic and peanuts.
  - Stir-fry the cabbage and garlic in the oil over a high heat for 2 minutes, then the prawns for 2 minutes until pink.
  - Push aside, crack in the egg and scramble until set.
  - Add the noodles, sauce, beansprouts and spring onions and toss for 2 minutes until piping hot. Top with the peanuts, chilli flakes and a squeeze of lime.
illustration: { layout: noodles, blended: [] }
