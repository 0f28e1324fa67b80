title: Navarin of lamb
mealType: dinner
cuisine: French
prepMinutes: 100
servings: 4
ingredients:
  lean lamb leg: 600 g
  turnips: 300 g
  carrot: 4
  new potatoes: 400 g
  frozen peas: 200 g
  green beans: 150 g
  shallot: 4
  reduced-salt chicken stock: 500 ml
  tomato purée: 2 tbsp
  garlic clove: 2
  fresh thyme: 4 g
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Cube the lamb, season with the salt and brown in the oil in a casserole over a high heat. Add the halved shallots, crushed garlic and purée and stir for 2 minutes.
  - Add the stock, thyme and 200 ml water, cover and simmer gently for 50 minutes.
  - Cut the turnips, carrots and potatoes into neat wedges, add to the pot and cook for 25 minutes until the lamb is tender.
  - Add the halved beans and the peas and simmer uncovered for 7 minutes, so they stay bright.
illustration: { layout: stew, blended: [] }
