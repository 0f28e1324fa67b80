title: Quinoa poha with peas and beansprouts
mealType: breakfast
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  quinoa: 80 g
  frozen peas: 120 g
  beansprouts: 120 g
  onion: 0.5
  green chilli: 1
  sunflower seeds: 15 g
  rapeseed oil: 2 tsp
  mustard seeds: 1 tsp
  curry leaf: 8
  ground turmeric: 0.5 tsp
  lime: 1
  salt: 0.25 tsp
steps:
  - Rinse the quinoa, boil with the turmeric for 13 minutes and drain well.
  - Meanwhile, heat the oil over a medium heat and fry the mustard seeds until they pop. Add the curry leaves, sunflower seeds, chopped onion and chilli and cook for 4 minutes.
  - Add the peas, beansprouts and salt and stir-fry for 4 minutes, until piping hot.
  - Toss the quinoa through and finish with the lime juice.
illustration: { layout: pilaf, blended: [] }
