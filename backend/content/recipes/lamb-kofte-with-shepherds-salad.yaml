title: Lamb köfte with shepherd's salad
mealType: dinner
cuisine: Turkish
prepMinutes: 20
servings: 2
ingredients:
  lean lamb mince: 200 g
  bulgur wheat: 80 g
  tomato: 2
  cucumber: 0.5
  green pepper: 1
  red onion: 1
  fresh parsley: 20 g
  ground cumin: 1.5 tsp
  chilli flakes: 0.5 tsp
  sumac: 1 tsp
  lemon: 0.5
  olive oil: 1 tsp
  salt: 0.25 tsp
steps:
  - Boil the bulgur for 12 minutes and drain.
  - Meanwhile, grate half the onion and knead into the lamb with the cumin, chilli, salt and half the chopped parsley. Shape into small, flat ovals.
  - Cook on a hot griddle for 3–4 minutes a side until browned and cooked through.
  - Dice the tomatoes, cucumber, pepper and remaining onion and toss with the sumac, lemon juice, oil and remaining parsley. Serve with the köfte and bulgur.
illustration: { layout: patties, blended: [lean lamb mince] }
