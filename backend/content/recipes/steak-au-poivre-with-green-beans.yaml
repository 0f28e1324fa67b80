title: Steak au poivre with green beans
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 280 g
  green beans: 320 g
  new potatoes: 280 g
  shallot: 2
  half-fat crème fraîche: 50 g
  reduced-salt beef stock: 100 ml
  Dijon mustard: 1 tsp
  olive oil: 1 tbsp
  black pepper: 2 tsp
  salt: 0.125 tsp
steps:
  - Halve the potatoes and boil for 13 minutes, adding the trimmed beans for the last 5.
  - Meanwhile, crush the pepper coarsely and press it on to the steak with the salt. Sear in the oil over a high heat for 2–3 minutes a side for medium-rare, then rest on a warm plate.
  - Lower the heat and soften the finely chopped shallots for 2 minutes. Add the stock, boil until halved and stir in the crème fraîche, mustard and resting juices.
  - Pour over the steak and serve with the drained vegetables.
illustration: { layout: plate, blended: [half-fat crème fraîche] }
