title: Roast tomato and butter bean soup
mealType: lunch
cuisine: British
prepMinutes: 50
servings: 2
ingredients:
  tomato: 6
  tinned butter beans (drained): 240 g
  red onion: 1
  red pepper: 1
  garlic clove: 4
  gluten-free reduced-salt vegetable stock: 250 ml
  olive oil: 5 tsp
  balsamic vinegar: 2 tsp
  fresh thyme: 3 g
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Halve the tomatoes and cut the onion and red pepper into wedges.
  - Toss with the unpeeled garlic, thyme leaves and oil and roast for 35 minutes, until browned and jammy.
  - Squeeze the garlic from its skins. Blend everything from the tin with the stock, half the beans and 150 ml water.
  - Simmer with the remaining beans for 5 minutes and season with the vinegar and black pepper.
illustration: { layout: soup, blended: [tomato, red onion, red pepper] }
