title: Fish finger sandwich
mealType: lunch
cuisine: British
prepMinutes: 30
servings: 2
ingredients:
  slice of wholemeal bread: 4
  cod fillet: 220 g
  polenta: 30 g
  egg: 1
  frozen peas: 150 g
  Little Gem lettuce: 0.5
  light mayonnaise: 1 tbsp
  capers: 1 tsp
  lemon: 0.5
  rapeseed oil: 2 tsp
  paprika: 0.5 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Cut the cod into fingers, dip in the beaten egg and roll in the polenta mixed with the paprika.
  - Lay on a lined tray, drizzle with the oil and bake for 12–14 minutes, turning once, until crisp and opaque inside.
  - Boil the peas for 3 minutes, drain and crush with the lemon juice. Stir the chopped capers into the mayonnaise.
  - Spread half the bread with peas and half with mayonnaise, and sandwich with the fish and lettuce.
illustration: { layout: sandwich, blended: [frozen peas, light mayonnaise] }
