title: Chicken avgolemono
mealType: lunch
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  cooked chicken breast: 140 g
  wholewheat orzo: 90 g
  egg: 2
  frozen peas: 120 g
  carrot: 1
  spring onion: 3
  lemon: 1
  reduced-salt chicken stock: 300 ml
  fresh dill: 10 g
  black pepper: 0.25 tsp
steps:
  - Bring the stock and 500 ml water to the boil. Add the orzo and finely diced carrot and simmer for 7 minutes.
  - Add the shredded chicken, peas and sliced spring onions and simmer for 3 minutes, until piping hot.
  - Whisk the eggs with the lemon juice until frothy, then slowly whisk in two ladles of broth.
  - Pour back into the pan and stir over the lowest heat for 2 minutes, until silky; do not let it boil. Add the chopped dill and pepper.
illustration: { layout: soup, blended: [egg] }
