title: Amritsari fish with radish salad
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 280 g
  gram flour: 50 g
  radishes: 200 g
  tinned chickpeas (drained): 150 g
  red onion: 0.5
  fresh mint: 10 g
  garlic clove: 2
  fresh ginger: 10 g
  paprika: 2 tsp
  dried thyme: 0.5 tsp
  lemon: 1
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Grate the garlic and ginger and mix with the gram flour, paprika, thyme, salt, half the lemon juice and about 3 tbsp water to a thick paste.
  - Cut the cod into fingers, pat dry and coat all over.
  - Fry in the oil in a non-stick pan over a medium-high heat for 3–4 minutes a side until crisp outside and flaking within.
  - Meanwhile, thinly slice the radishes and onion and toss with the chickpeas, torn mint and remaining lemon juice. Serve with the hot fish.
illustration: { layout: plate, blended: [] }
