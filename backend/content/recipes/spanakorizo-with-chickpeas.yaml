title: Spanakorizo with chickpeas
mealType: dinner
cuisine: Greek
prepMinutes: 50
servings: 2
ingredients:
  spinach: 350 g
  short-grain brown rice: 80 g
  tinned chickpeas (drained): 160 g
  spring onion: 6
  garlic clove: 2
  fresh dill: 20 g
  lemon: 1
  olive oil: 2 tbsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Soften the sliced spring onions and garlic in two-thirds of the oil over a medium heat for 4 minutes. Stir in the rice until glossy.
  - Add the salt and 400 ml water, cover and simmer for 30 minutes.
  - Add the chickpeas, then the roughly chopped spinach by the handful. Cook for 8 minutes until the rice is soft and the mixture is loose like a risotto.
  - Stir in the chopped dill, lemon juice and pepper and finish with the remaining oil.
illustration: { layout: pilaf, blended: [] }
