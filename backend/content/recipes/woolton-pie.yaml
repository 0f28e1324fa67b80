title: Woolton pie
mealType: dinner
cuisine: British
prepMinutes: 70
servings: 4
ingredients:
  cauliflower: 350 g
  swede: 300 g
  carrot: 3
  wholemeal flour: 140 g
  potatoes: 150 g
  spring onion: 6
  porridge oats: 20 g
  reduced-salt vegetable stock: 450 ml
  reduced-fat Cheddar: 80 g
  fresh parsley: 15 g
  rapeseed oil: 4 tbsp
  black pepper: 0.5 tsp
steps:
  - Boil the peeled, diced potatoes for 12 minutes, mash and cool. Heat the oven to 200 °C (180 °C fan).
  - Dice the swede and carrots and simmer in the stock with the oats for 10 minutes. Add the cauliflower florets and sliced spring onions for 4 more, then the chopped parsley and pepper. Tip into a pie dish.
  - Work the mash, flour, oil and half the grated cheese into a dough, adding water if needed. Roll out and cover the pie.
  - Slit, scatter with the remaining cheese and bake for 30 minutes until brown.
illustration: { layout: gratin, blended: [wholemeal flour, potatoes] }
