title: Curried parsnip soup
mealType: lunch
cuisine: British
prepMinutes: 40
servings: 2
ingredients:
  parsnip: 3
  dried red lentils: 80 g
  onion: 0.5
  garlic clove: 2
  fresh ginger: 15 g
  gluten-free reduced-salt vegetable stock: 400 ml
  rapeseed oil: 4 tsp
  curry powder: 1 tbsp
  cumin seeds: 1 tsp
  lemon: 0.5
  fresh coriander: 6 g
steps:
  - Chop the parsnips and onion and fry in half the oil over a medium heat for 8 minutes, until golden.
  - Add the chopped garlic and ginger and the curry powder and stir for 1 minute. Add the rinsed lentils, stock and 500 ml water and simmer for 20 minutes, until soft.
  - Blend with the lemon juice until velvety.
  - Sizzle the cumin seeds in the remaining oil for 30 seconds and spoon over the soup with the coriander leaves.
illustration: { layout: soup, blended: [parsnip, dried red lentils, onion] }
