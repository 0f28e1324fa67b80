title: Borani kadoo with chickpeas
mealType: dinner
cuisine: Afghan
prepMinutes: 40
servings: 2
ingredients:
  butternut squash: 400 g
  tinned chickpeas (drained): 240 g
  tinned chopped tomatoes: 200 g
  onion: 1
  low-fat Greek yogurt: 160 g
  garlic clove: 3
  fresh ginger: 10 g
  ground coriander: 2 tsp
  ground turmeric: 0.5 tsp
  dried mint: 1 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Peel the squash, cut into thick wedges and brown in the oil over a medium-high heat for 6 minutes. Lift out.
  - Fry the finely chopped onion for 5 minutes. Grate in the ginger and most of the garlic, then add the coriander, turmeric, tomatoes, chickpeas, salt and 150 ml water.
  - Nestle in the squash, cover and simmer for 20 minutes until soft but holding its shape.
  - Grate the remaining garlic into the yogurt and spread most of it over plates. Pile on the squash, then finish with the rest and the mint.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
