title: Red curry with squash and tofu
mealType: dinner
cuisine: Thai
prepMinutes: 35
servings: 2
ingredients:
  butternut squash: 400 g
  firm tofu: 260 g
  green beans: 150 g
  light coconut milk: 130 ml
  red chilli: 2
  shallot: 2
  garlic clove: 3
  lemongrass stalk: 1
  fresh ginger: 15 g
  paprika: 2 tsp
  tamari: 2 tsp
  lime: 1
  fresh basil: 10 g
  rapeseed oil: 2 tsp
steps:
  - Chop the chillies, shallots, garlic, ginger and tender part of the lemongrass. Blend to a paste with the paprika and a splash of water.
  - Cube the tofu and brown in the oil over a medium-high heat for 5 minutes. Lift out, then fry the paste for 3 minutes.
  - Peel and cube the squash and add with the coconut milk, tamari and 250 ml water. Cover and simmer for 10 minutes.
  - Add the halved beans and tofu and cook for 6 minutes until tender. Finish with the lime juice and basil.
illustration: { layout: stew, blended: [light coconut milk] }
