title: Black bean soup with lime
mealType: lunch
cuisine: Cuban
prepMinutes: 20
servings: 2
ingredients:
  tinned black beans (drained): 360 g
  green pepper: 1
  red onion: 1
  avocado: 0.5
  garlic clove: 3
  gluten-free reduced-salt vegetable stock: 160 ml
  olive oil: 2 tsp
  ground cumin: 1.5 tsp
  dried oregano: 1 tsp
  lime: 1
  fresh coriander: 8 g
steps:
  - Finely chop the onion and steep a spoonful of it in the lime juice. Fry the rest with the diced pepper in the oil over a medium-high heat for 5 minutes.
  - Add the crushed garlic, cumin and oregano, then the beans, stock and 400 ml boiling water. Simmer for 8 minutes.
  - Blend briefly, leaving half the beans whole. Top with the diced avocado, coriander leaves and the onion with its juice.
illustration: { layout: soup, blended: [tinned black beans (drained)] }
