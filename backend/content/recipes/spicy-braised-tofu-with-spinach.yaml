title: Spicy braised tofu with spinach
mealType: dinner
cuisine: Korean
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 350 g
  spinach: 300 g
  spring onion: 4
  garlic clove: 3
  gochugaru: 1 tbsp
  tamari: 2 tsp
  mirin: 1 tbsp
  rapeseed oil: 1 tsp
  toasted sesame oil: 1 tsp
  quinoa: 60 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain. Meanwhile, cut the tofu into 1 cm slices and pat dry.
  - Fry it in the rapeseed oil in a non-stick pan over a medium-high heat for 3 minutes a side.
  - Chop the spring onions and garlic and mix with the gochugaru, tamari, mirin and 120 ml water. Pour over and simmer for 5 minutes, basting, until nearly absorbed.
  - Wilt the spinach in a covered pan, squeeze lightly and dress with the sesame oil. Serve with the tofu and quinoa.
illustration: { layout: plate, blended: [] }
