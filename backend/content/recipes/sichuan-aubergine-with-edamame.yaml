title: Sichuan aubergine with edamame
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  aubergine: 2
  frozen edamame beans: 220 g
  garlic clove: 4
  fresh ginger: 20 g
  spring onion: 3
  chilli flakes: 1 tsp
  black bean sauce: 2 tsp
  reduced-salt soy sauce: 2 tsp
  rice vinegar: 1 tbsp
  cornflour: 1 tsp
  rapeseed oil: 4 tsp
  quinoa: 60 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain. Meanwhile, cut the aubergines into slim batons.
  - Fry them in the oil in a wok over a high heat for 4 minutes. Add the edamame and 100 ml water, cover and steam for 5 minutes until soft.
  - Chop the garlic and ginger, add with the chilli flakes and black bean sauce and stir for 2 minutes.
  - Mix the cornflour with the soy sauce, vinegar and 75 ml water. Pour in, bubble until glossy and serve on the quinoa with the sliced spring onions.
illustration: { layout: stir_fry, blended: [] }
