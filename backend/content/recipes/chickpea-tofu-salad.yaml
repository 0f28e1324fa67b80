title: Burmese chickpea-flour tofu salad
mealType: lunch
cuisine: Burmese
prepMinutes: 90
servings: 2
ingredients:
  gram flour: 120 g
  white cabbage: 220 g
  tomato: 1
  shallot: 3
  garlic clove: 3
  makrut lime leaf: 2
  fresh coriander: 15 g
  tamarind paste: 2 tsp
  lime: 1
  ground turmeric: 0.25 tsp
  chilli flakes: 0.5 tsp
  rapeseed oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Whisk the flour, turmeric and most of the salt with 420 ml water. Stir over a medium-low heat for 10 minutes until very thick and glossy. Spread in a dish and chill for 1 hour.
  - Fry the sliced shallots and garlic in the oil over a medium heat for 6 minutes until golden.
  - Mix the tamarind, lime juice, chilli, remaining salt and the frying oil.
  - Cut the set slab into strips. Toss gently with the dressing, shredded cabbage and lime leaves, sliced tomato and coriander. Top with the shallots and garlic.
illustration: { layout: salad, blended: [gram flour] }
