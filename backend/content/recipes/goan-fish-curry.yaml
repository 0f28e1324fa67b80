title: Goan fish curry
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  green beans: 200 g
  light coconut milk: 140 ml
  tomato: 2
  onion: 1
  garlic clove: 3
  rapeseed oil: 2 tsp
  ground coriander: 2 tsp
  paprika: 2 tsp
  ground turmeric: 0.5 tsp
  cayenne pepper: 0.5 tsp
  tamarind paste: 2 tsp
  salt: 0.25 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, blend the onion, tomatoes and garlic with the coriander, paprika, turmeric and cayenne.
  - Fry the paste in the oil over a medium-high heat for 5 minutes, stirring, until it darkens.
  - Halve the beans and add with the coconut milk, tamarind, salt and 150 ml boiling water. Cover and simmer for 4 minutes.
  - Cut the cod into large chunks, slide into the sauce and poach gently for 4–5 minutes until it flakes. Serve over the bulgur.
illustration: { layout: stew, blended: [light coconut milk, tomato] }
