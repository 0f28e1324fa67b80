title: Little crab cakes
mealType: snack
cuisine: American
prepMinutes: 20
servings: 4
ingredients:
  white crab meat: 200 g
  wholemeal breadcrumbs: 40 g
  egg: 1
  spring onion: 2
  Dijon mustard: 1 tsp
  paprika: 0.5 tsp
  fresh parsley: 8 g
  rapeseed oil: 1 tbsp
  lemon: 0.5
  watercress: 40 g
steps:
  - Beat the egg with the mustard and paprika. Finely chop the spring onions and parsley and stir them in.
  - Squeeze any liquid from the crab and fold it in with the breadcrumbs. Leave for 5 minutes, then press into small, thick cakes.
  - Fry in the oil over a medium heat for 3 minutes a side, until golden and hot through. Serve on the watercress with the lemon squeezed over.
illustration: { layout: patties, blended: [white crab meat, wholemeal breadcrumbs, egg] }
