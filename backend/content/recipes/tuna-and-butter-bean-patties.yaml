title: Tuna and butter bean patties
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  tinned tuna in spring water (drained): 150 g
  tinned butter beans (drained): 240 g
  egg: 1
  polenta: 25 g
  spring onion: 3
  fresh parsley: 10 g
  lemon: 1
  cucumber: 0.5
  mixed salad leaves: 60 g
  olive oil: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Rinse and dry the beans and mash well. Mix in the tuna, egg, pepper, lemon zest and chopped spring onions and parsley.
  - Shape into flat patties with damp hands and pat the polenta on to both sides.
  - Fry in most of the oil over a medium heat for 4 minutes a side until crisp and hot through.
  - Peel the cucumber into ribbons and toss with the leaves, lemon juice and remaining oil to serve alongside.
illustration: { layout: patties, blended: [tinned butter beans (drained), tinned tuna in spring water (drained), egg] }
