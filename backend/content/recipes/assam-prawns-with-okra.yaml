title: Assam prawns with okra
mealType: dinner
cuisine: Malaysian
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 280 g
  okra: 250 g
  tomato: 2
  shallot: 3
  red chilli: 2
  garlic clove: 2
  lemongrass stalk: 1
  ground turmeric: 0.5 tsp
  tamarind paste: 4 tsp
  fish sauce: 1 tsp
  rapeseed oil: 4 tsp
  quinoa: 70 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain. Meanwhile, blend the shallots, chillies, garlic and turmeric to a paste and bruise the lemongrass.
  - Fry both in the oil over a medium-high heat for 3 minutes until fragrant.
  - Add the tamarind, fish sauce and 250 ml boiling water, then the trimmed okra and the tomatoes in wedges. Cover and simmer for 5 minutes.
  - Add the prawns and cook for 3 minutes until pink throughout. Remove the lemongrass and serve the sour, brothy curry over the quinoa.
illustration: { layout: stew, blended: [] }
