title: Ikan bakar with cucumber relish
mealType: dinner
cuisine: Malaysian
prepMinutes: 40
servings: 2
ingredients:
  mackerel fillet: 240 g
  cucumber: 0.5
  okra: 220 g
  shallot: 4
  red chilli: 3
  garlic clove: 2
  lemongrass stalk: 1
  ground turmeric: 0.5 tsp
  tamarind paste: 2 tsp
  lime: 1
  rapeseed oil: 1 tsp
  salt: 0.25 tsp
  brown basmati rice: 60 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, blend the chillies, garlic, chopped lemongrass heart, turmeric, tamarind, salt and three-quarters of the shallots.
  - Fry the paste in the oil over a medium heat for 6 minutes until thick. Cool slightly and spread over the mackerel.
  - Lay the fish on a foil-lined tray with the whole okra and grill on high for 8–10 minutes, turning the okra, until charred and the fish flakes.
  - Dice the cucumber and remaining shallot, toss with the lime juice and serve with the fish, okra and rice.
illustration: { layout: plate, blended: [] }
