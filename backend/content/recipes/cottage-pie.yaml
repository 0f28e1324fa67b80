title: Cottage pie
mealType: dinner
cuisine: British
prepMinutes: 70
servings: 4
ingredients:
  lean beef mince: 400 g
  potatoes: 500 g
  swede: 400 g
  tinned green lentils (drained): 240 g
  onion: 1
  carrot: 2
  celery stick: 2
  reduced-salt beef stock: 300 ml
  tomato purée: 2 tbsp
  Worcestershire sauce: 1 tbsp
  dried thyme: 1 tsp
  olive oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Peel and cube the swede and potatoes. Boil for 20 minutes until soft, drain well and mash with half the oil and the pepper.
  - Meanwhile, finely dice the onion, carrots and celery. Brown the mince in the remaining oil over a high heat, add the vegetables and cook for 6 minutes.
  - Stir in the purée, thyme, Worcestershire sauce, lentils and stock and simmer for 15 minutes. Heat the oven to 200 °C (180 °C fan).
  - Tip into a baking dish, cover with the mash and rough up with a fork. Bake for 25 minutes until golden.
illustration: { layout: gratin, blended: [potatoes, swede] }
