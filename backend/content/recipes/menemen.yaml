title: Menemen
mealType: breakfast
cuisine: Turkish
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  tomato: 3
  green pepper: 1
  green chilli: 1
  wholemeal pitta: 1
  olive oil: 1 tbsp
  chilli flakes: 0.5 tsp
  fresh parsley: 5 g
  salt: 0.125 tsp
steps:
  - Finely chop the pepper and green chilli and soften in the oil over a medium heat for 5 minutes.
  - Add the diced tomatoes, salt and chilli flakes and cook for 7 minutes, until saucy.
  - Crack in the eggs and let the whites begin to set, then break the yolks and fold gently for 2 minutes, keeping it all moist.
  - Scatter with chopped parsley and serve from the pan with strips of warm pitta.
illustration: { layout: scramble, blended: [egg, tomato] }
