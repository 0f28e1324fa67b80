title: Smothered pork chops with greens
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 280 g
  spring greens: 250 g
  tinned black-eyed beans (drained): 160 g
  onion: 1
  wholemeal flour: 15 g
  reduced-salt chicken stock: 175 ml
  paprika: 1 tsp
  garlic granules: 0.5 tsp
  cider vinegar: 2 tsp
  rapeseed oil: 4 tsp
steps:
  - Mix the flour, paprika and garlic granules and dust the pork, keeping what is left. Brown in the oil over a medium-high heat for 2 minutes a side and lift out.
  - Fry the thinly sliced onion for 5 minutes. Stir in the leftover flour, then the stock and a splash of water.
  - Return the pork, cover and simmer for 6 minutes until cooked through.
  - Meanwhile, boil the shredded greens and beans for 5 minutes. Drain, toss with the vinegar and serve with the pork and gravy.
illustration: { layout: plate, blended: [] }
