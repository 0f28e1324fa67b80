title: Curried channa wrap
mealType: lunch
cuisine: Trinidadian
prepMinutes: 20
servings: 2
ingredients:
  wholemeal chapati: 2
  tinned chickpeas (drained): 280 g
  onion: 0.5
  garlic clove: 3
  Scotch bonnet chilli: 0.25
  cucumber: 0.5
  fresh coriander: 15 g
  curry powder: 1 tbsp
  ground cumin: 0.5 tsp
  tamarind paste: 2 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Fry the chopped onion, garlic and deseeded chilli in the oil over a medium heat for 3 minutes. Add the curry powder and stir for 1 minute until it darkens.
  - Add the rinsed chickpeas, salt and 200 ml water. Simmer briskly for 10 minutes, crushing some, until thick. Stir in the cumin.
  - Grate the cucumber, squeeze and mix with the chopped coriander.
  - Warm the chapatis, fill with channa and cucumber, drizzle with the tamarind, thinned with water, and fold.
illustration: { layout: wrap, blended: [] }
