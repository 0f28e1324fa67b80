title: Seafood paella
mealType: dinner
cuisine: Spanish
prepMinutes: 65
servings: 4
ingredients:
  short-grain brown rice: 210 g
  raw peeled prawns: 250 g
  squid: 200 g
  mussels in the shell: 400 g
  red pepper: 2
  green beans: 250 g
  frozen peas: 200 g
  tomato: 2
  onion: 1
  fish stock: 500 ml
  garlic clove: 3
  smoked paprika: 2 tsp
  saffron: 0.5 tsp
  lemon: 1
  olive oil: 3 tbsp
steps:
  - Slice the squid into rings and sear in the oil in a wide pan over a high heat for 1 minute. Lift out. Soften the diced onion and peppers for 6 minutes.
  - Add the chopped garlic, paprika and grated tomatoes and cook until thick. Stir in the rice, saffron, stock and 200 ml water. Cover and simmer for 30 minutes.
  - Scrub the mussels, discarding any that stay open when tapped. Scatter over the rice with the chopped beans, peas, prawns and squid. Cover for 8 minutes until the rice is tender and the prawns pink.
  - Discard unopened mussels, rest for 5 minutes and serve with lemon wedges.
illustration: { layout: pilaf, blended: [] }
