title: Urap with mung beans
mealType: lunch
cuisine: Indonesian
prepMinutes: 30
servings: 2
ingredients:
  dried moong dal: 130 g
  green beans: 200 g
  white cabbage: 150 g
  beansprouts: 120 g
  desiccated coconut: 18 g
  shallot: 2
  garlic clove: 2
  red chilli: 1
  makrut lime leaf: 2
  tamarind paste: 1 tsp
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Rinse the dal and boil for 12–15 minutes until tender but whole, then drain. Moisten the coconut with 3 tbsp hot water.
  - Pound the shallots, garlic, chilli, finely shredded lime leaves and salt. Fry in the oil over a medium heat for 3 minutes, add the coconut and tamarind and stir for 3 more.
  - Chop the beans and shred the cabbage. Boil the beans for 4 minutes, adding the cabbage and beansprouts for the last 2, and drain well.
  - Toss the vegetables and dal with the spiced coconut and lime juice. Serve just warm.
illustration: { layout: salad, blended: [] }
