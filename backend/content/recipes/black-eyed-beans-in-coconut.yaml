title: Black-eyed beans in coconut
mealType: breakfast
cuisine: Kenyan
prepMinutes: 25
servings: 2
ingredients:
  tinned black-eyed beans (drained): 360 g
  light coconut milk: 150 ml
  onion: 0.5
  tomato: 1
  garlic clove: 2
  green chilli: 1
  rapeseed oil: 2 tsp
  ground turmeric: 0.5 tsp
  ground cardamom: 0.25 tsp
  fresh coriander: 5 g
steps:
  - Soften the finely chopped onion in the oil over a medium heat for 5 minutes. Add the crushed garlic, turmeric, cardamom and diced tomato and cook for 3 minutes.
  - Stir in the rinsed beans, slit chilli, half the coconut milk and 100 ml water. Simmer for 10 minutes, until thick.
  - Pour in the remaining coconut milk and warm through without boiling.
  - Serve scattered with the coriander.
illustration: { layout: stew, blended: [light coconut milk] }
