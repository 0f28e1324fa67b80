title: Roast beef with Yorkshire puddings
mealType: dinner
cuisine: British
prepMinutes: 70
servings: 4
ingredients:
  lean beef steak: 600 g
  carrot: 6
  broccoli: 500 g
  wholemeal flour: 100 g
  egg: 2
  semi-skimmed milk: 175 ml
  reduced-salt beef stock: 250 ml
  cornflour: 2 tsp
  horseradish sauce: 4 tsp
  rapeseed oil: 2 tbsp
  black pepper: 1 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Whisk the flour, eggs and milk and leave to rest.
  - Use one thick piece of beef. Rub it with the pepper and half the oil, sear all over in a very hot pan and roast with the halved carrots for 20–25 minutes for pink meat. Rest the beef under foil, leaving the carrots in.
  - Heat the remaining oil in a muffin tin in the oven, half fill with batter and bake for 20 minutes until risen.
  - Steam the broccoli for 5 minutes. Simmer the stock, resting juices and slaked cornflour until thickened. Carve thinly and serve with the horseradish.
illustration: { layout: plate, blended: [] }
