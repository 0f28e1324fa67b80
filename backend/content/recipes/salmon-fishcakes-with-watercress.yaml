title: Salmon fishcakes with watercress
mealType: lunch
cuisine: British
prepMinutes: 40
servings: 2
ingredients:
  tinned salmon (drained): 170 g
  potatoes: 280 g
  frozen peas: 180 g
  watercress: 70 g
  egg: 1
  wholemeal breadcrumbs: 30 g
  spring onion: 2
  fresh dill: 10 g
  lemon: 1
  rapeseed oil: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Cube the unpeeled potatoes and boil for 12 minutes. Drain, steam dry and mash.
  - Fold in the flaked salmon, chopped spring onions and dill, pepper and grated lemon zest. Shape into cakes and chill for 10 minutes.
  - Dip in the beaten egg, then the crumbs. Fry in the oil over a medium heat for 4 minutes a side until crisp and hot through.
  - Boil the peas for 3 minutes, toss with the watercress and lemon juice and serve alongside.
illustration: { layout: patties, blended: [tinned salmon (drained), potatoes, egg, wholemeal breadcrumbs] }
