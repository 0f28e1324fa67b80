title: Vegetable kare-kare
mealType: dinner
cuisine: Filipino
prepMinutes: 35
servings: 2
ingredients:
  aubergine: 1
  green beans: 200 g
  pak choi: 200 g
  firm tofu: 150 g
  peanut butter: 50 g
  onion: 1
  garlic clove: 3
  paprika: 2 tsp
  tamari: 2.5 tsp
  rapeseed oil: 2 tsp
  brown basmati rice: 50 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, cut the aubergine and tofu into thick fingers and brown in the oil over a medium-high heat for 8 minutes. Lift out.
  - Soften the chopped onion and garlic in the pan with a splash of water for 4 minutes. Stir in the paprika, peanut butter, tamari and 350 ml water until smooth.
  - Add the beans, aubergine and tofu, cover and simmer for 10 minutes, stirring occasionally.
  - Lay the halved pak choi on top and cook for 3 minutes until tender. Serve with the rice.
illustration: { layout: stew, blended: [peanut butter] }
