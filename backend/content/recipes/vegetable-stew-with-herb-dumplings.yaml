title: Vegetable stew with herb dumplings
mealType: dinner
cuisine: British
prepMinutes: 55
servings: 4
ingredients:
  tinned haricot beans (drained): 400 g
  swede: 300 g
  carrot: 3
  leek: 2
  celery stick: 2
  wholemeal flour: 120 g
  reduced-salt vegetable stock: 400 ml
  tomato purée: 2 tbsp
  baking powder: 1 tsp
  fresh parsley: 15 g
  dried thyme: 1 tsp
  rapeseed oil: 3 tbsp
  black pepper: 0.5 tsp
steps:
  - Cut the swede, carrots, leeks and celery into chunks. Sweat in a third of the oil in a casserole over a medium heat for 8 minutes.
  - Add the purée, thyme, stock, beans and 500 ml water and simmer for 15 minutes.
  - Mix the flour, baking powder, chopped parsley and pepper. Stir in the remaining oil and enough cold water for a soft dough, then roll into walnut-sized balls.
  - Sit them on the stew, cover tightly and simmer for 18 minutes until swollen and dry in the middle.
illustration: { layout: stew, blended: [] }
