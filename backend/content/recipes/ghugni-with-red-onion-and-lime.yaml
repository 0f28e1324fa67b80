title: Ghugni with red onion and lime
mealType: breakfast
cuisine: Indian
prepMinutes: 55
servings: 2
ingredients:
  dried yellow split peas: 130 g
  red onion: 1
  tomato: 2
  fresh ginger: 10 g
  green chilli: 1
  rapeseed oil: 1 tbsp
  cumin seeds: 1.5 tsp
  ground turmeric: 0.5 tsp
  garam masala: 0.5 tsp
  lime: 1
  salt: 0.25 tsp
steps:
  - Rinse the split peas and simmer with the turmeric in 650 ml water for 40 minutes, until tender but whole.
  - Meanwhile, sizzle the cumin in the oil over a medium heat. Add two-thirds of the chopped onion and fry for 6 minutes, then the grated ginger and chopped tomatoes for 5 more.
  - Tip in the peas with their liquid, the garam masala and salt. Simmer for 8 minutes, until thick.
  - Top with the remaining onion, sliced chilli and lime juice.
illustration: { layout: stew, blended: [] }
