title: Chicken braised with apple and celeriac
mealType: dinner
cuisine: British
prepMinutes: 65
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  apple: 2
  celeriac: 500 g
  leek: 2
  kale: 250 g
  reduced-salt chicken stock: 350 ml
  cider vinegar: 3 tbsp
  half-fat crème fraîche: 70 g
  wholegrain mustard: 2 tsp
  dried sage: 1 tsp
  rapeseed oil: 2 tbsp
steps:
  - Brown the chicken in half the oil in a casserole over a medium-high heat for 8 minutes. Add the thickly sliced leeks and peeled, cubed celeriac and cook for 5 more.
  - Add the vinegar, let it hiss, then add the stock and sage. Cover and simmer for 30 minutes until tender and cooked through.
  - Core the apples, cut into wedges and fry in the remaining oil for 5 minutes until golden. Steam the shredded kale for 4 minutes.
  - Stir the crème fraîche and mustard into the casserole, top with the apples and serve with the kale.
illustration: { layout: stew, blended: [] }
