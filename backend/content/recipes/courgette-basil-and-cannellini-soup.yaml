title: Courgette, basil and cannellini soup
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  courgette: 3
  tinned cannellini beans (drained): 300 g
  fresh basil: 30 g
  spring onion: 4
  garlic clove: 2
  gluten-free reduced-salt vegetable stock: 240 ml
  olive oil: 5 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Coarsely grate the courgettes and slice the spring onions and garlic. Fry in most of the oil over a high heat for 6 minutes, until soft and reduced.
  - Add two-thirds of the beans, the stock and 300 ml boiling water and simmer for 4 minutes.
  - Blend with the basil and lemon juice until smooth and bright green.
  - Warm the remaining beans in the soup and finish with the pepper and the last of the oil.
illustration: { layout: soup, blended: [courgette, fresh basil, tinned cannellini beans (drained)] }
