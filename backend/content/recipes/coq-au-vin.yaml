title: Coq au vin
mealType: dinner
cuisine: French
prepMinutes: 75
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  chestnut mushrooms: 300 g
  shallot: 10
  carrot: 4
  lean back bacon: 60 g
  red wine: 350 ml
  reduced-salt chicken stock: 200 ml
  wholemeal flour: 20 g
  green beans: 500 g
  garlic clove: 3
  fresh thyme: 5 g
  bay leaf: 2
  olive oil: 2 tbsp
steps:
  - Dust the chicken with the flour and brown in half the oil in a casserole over a medium-high heat. Lift out.
  - Fry the diced bacon, peeled shallots and thickly sliced carrots for 6 minutes. Add the crushed garlic and wine and boil for 3 minutes.
  - Return the chicken with the stock, thyme and bay. Simmer, half covered, for 40 minutes until tender and cooked through, then remove the bay.
  - Fry the halved mushrooms in the remaining oil over a high heat until golden and stir them in. Boil the beans for 5 minutes to serve alongside.
illustration: { layout: stew, blended: [] }
