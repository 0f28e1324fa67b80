title: Cioppino
mealType: dinner
cuisine: American
prepMinutes: 50
servings: 4
ingredients:
  cod fillet: 350 g
  raw peeled prawns: 200 g
  mussels in the shell: 500 g
  tinned chopped tomatoes: 800 g
  fennel bulb: 1
  onion: 1
  green pepper: 1
  dry white wine: 200 ml
  slice of wholemeal bread: 4
  garlic clove: 5
  chilli flakes: 0.75 tsp
  dried oregano: 1 tsp
  olive oil: 3 tbsp
steps:
  - Chop the fennel, onion, pepper and most of the garlic and soften in the oil over a medium heat for 10 minutes.
  - Add the chilli, oregano and wine and boil for 3 minutes. Add the tomatoes and 350 ml water and simmer for 20 minutes.
  - Scrub the mussels, discarding any that stay open when tapped. Add with the prawns and chunks of cod, cover and cook for 5 minutes until opaque. Discard unopened shells.
  - Toast the bread, rub with the remaining garlic and serve for dunking.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
