title: Vegetable laksa
mealType: dinner
cuisine: Malaysian
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 220 g
  brown rice noodles: 70 g
  green beans: 150 g
  beansprouts: 150 g
  light coconut milk: 140 ml
  shallot: 2
  red chilli: 2
  lemongrass stalk: 1
  fresh ginger: 15 g
  curry powder: 1 tbsp
  tamari: 1 tbsp
  lime: 1
  fresh mint: 5 g
  rapeseed oil: 1 tsp
steps:
  - Roughly chop the shallots, chillies, lemongrass heart and ginger and blend with the curry powder and a splash of water.
  - Fry the paste in the oil over a medium heat for 3 minutes. Add the coconut milk, tamari and 500 ml boiling water.
  - Cube the tofu, halve the beans and simmer both in the broth for 5 minutes. Add the beansprouts for 2 minutes until piping hot.
  - Meanwhile, boil the noodles for 4 minutes and drain into bowls. Ladle over the laksa and finish with the lime juice and mint.
illustration: { layout: soup, blended: [light coconut milk] }
