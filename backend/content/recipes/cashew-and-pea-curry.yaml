title: Cashew and pea curry
mealType: dinner
cuisine: Sri Lankan
prepMinutes: 60
servings: 2
ingredients:
  cashews: 70 g
  frozen peas: 280 g
  cauliflower: 300 g
  light coconut milk: 90 ml
  onion: 1
  garlic clove: 2
  green chilli: 1
  lemongrass stalk: 1
  curry leaf: 10
  curry powder: 2 tsp
  ground turmeric: 0.5 tsp
  rapeseed oil: 1 tsp
  salt: 0.25 tsp
steps:
  - Cover the cashews with boiling water, soak for 30 minutes and drain.
  - Chop the onion, garlic and chilli and bruise the lemongrass. Soften with the curry leaves in the oil over a medium heat for 5 minutes.
  - Add the cashews, curry powder, turmeric, salt and 300 ml water. Cover and simmer for 18 minutes until the nuts are tender, then add the peas and coconut milk for 4 minutes. Remove the lemongrass.
  - Meanwhile, grate the cauliflower and toss in a hot dry pan for 4 minutes. Spoon the curry over it.
illustration: { layout: stew, blended: [light coconut milk] }
