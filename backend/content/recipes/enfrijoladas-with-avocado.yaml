title: Enfrijoladas with avocado
mealType: breakfast
cuisine: Mexican
prepMinutes: 25
servings: 2
ingredients:
  tinned black beans (drained): 240 g
  corn tortilla: 4
  avocado: 0.75
  red onion: 0.5
  garlic clove: 2
  rapeseed oil: 1 tsp
  chipotle paste: 2 tsp
  lime: 1
  fresh coriander: 5 g
steps:
  - Slice a little of the onion into fine rings and steep in the lime juice. Chop the rest with the garlic and soften in the oil over a medium heat for 5 minutes.
  - Blend with the rinsed beans, chipotle paste and 250 ml water. Simmer for 6 minutes, until it coats a spoon.
  - Warm the tortillas in a dry pan, dip each in the sauce and fold on to plates.
  - Pour over the remaining sauce and top with sliced avocado, the onion rings and coriander.
illustration: { layout: wrap, blended: [tinned black beans (drained)] }
