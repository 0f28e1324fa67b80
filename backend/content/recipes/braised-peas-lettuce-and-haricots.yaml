title: Braised peas, lettuce and haricots
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  frozen peas: 280 g
  tinned haricot beans (drained): 220 g
  Little Gem lettuce: 2
  spring onion: 6
  gluten-free reduced-salt vegetable stock: 120 ml
  garlic clove: 1
  fresh tarragon: 6 g
  lemon: 0.5
  olive oil: 5 tsp
  black pepper: 0.25 tsp
steps:
  - Quarter the lettuces through the root. Sear the cut sides in half the oil over a medium-high heat for 2 minutes and lift out.
  - Add the remaining oil, the spring onions in short lengths and the sliced garlic and soften over a medium heat for 3 minutes.
  - Add the peas, beans, stock and a splash of water. Lay the lettuce on top, cover and simmer for 5 minutes until the stems are tender.
  - Finish with the chopped tarragon, lemon juice and pepper.
illustration: { layout: stew, blended: [] }
