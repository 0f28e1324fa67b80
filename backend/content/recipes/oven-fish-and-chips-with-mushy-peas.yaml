title: Oven fish and chips with mushy peas
mealType: dinner
cuisine: British
prepMinutes: 45
servings: 2
ingredients:
  cod fillet: 280 g
  potatoes: 320 g
  frozen peas: 240 g
  wholemeal breadcrumbs: 40 g
  egg: 1
  rapeseed oil: 4 tsp
  lemon: 1
  fresh mint: 5 g
  cider vinegar: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Cut the unpeeled potatoes into finger-thick chips, dry well and toss with half the oil. Bake on a lined tray for 20 minutes.
  - Rub the remaining oil and the lemon zest into the breadcrumbs. Dip the cod in the beaten egg, then the crumbs.
  - Turn the chips, add the fish and bake for 14 minutes until crisp and flaking.
  - Boil the peas for 4 minutes, drain and mash with the chopped mint. Sprinkle the chips with the salt and vinegar and serve with lemon wedges.
illustration: { layout: plate, blended: [frozen peas] }
