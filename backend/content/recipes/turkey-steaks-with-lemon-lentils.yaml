title: Turkey steaks with lemon lentils
mealType: dinner
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  turkey breast: 280 g
  tinned green lentils (drained): 280 g
  spinach: 150 g
  carrot: 1
  shallot: 2
  lemon: 1
  garlic clove: 1
  dried thyme: 1 tsp
  olive oil: 4 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the turkey into 1 cm steaks and rub with the thyme, pepper, lemon zest and half the oil.
  - Dice the shallots and carrot very finely and soften in the remaining oil over a medium heat for 5 minutes. Add the crushed garlic, lentils and a splash of water, then wilt in the spinach.
  - Meanwhile, griddle the turkey over a medium-high heat for 3–4 minutes a side until no pink remains.
  - Stir the lemon juice into the lentils and top with the steaks.
illustration: { layout: plate, blended: [] }
