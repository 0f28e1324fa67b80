title: Beef and blackberry casserole
mealType: dinner
cuisine: British
prepMinutes: 150
servings: 4
ingredients:
  lean stewing beef: 600 g
  blackberries: 250 g
  celeriac: 500 g
  parsnip: 3
  shallot: 8
  red wine: 200 ml
  reduced-salt beef stock: 350 ml
  fresh thyme: 5 g
  ground allspice: 0.5 tsp
  rapeseed oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 160 °C (140 °C fan). Cube the beef and brown it in batches in the oil over a high heat, then colour the peeled whole shallots.
  - Return the meat, add the wine and boil for 2 minutes. Add the stock, thyme, allspice, pepper and half the blackberries. Cover and bake for 75 minutes.
  - Stir in the peeled, chunked celeriac and parsnips with 150 ml water and bake for 50 minutes more until everything is tender.
  - Fold in the remaining berries and stand, covered, for 5 minutes.
illustration: { layout: stew, blended: [] }
