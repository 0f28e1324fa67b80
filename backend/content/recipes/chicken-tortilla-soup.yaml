title: Chicken tortilla soup
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  cooked chicken breast: 160 g
  tinned chopped tomatoes: 400 g
  tinned black beans (drained): 120 g
  corn tortilla: 2
  avocado: 0.5
  onion: 0.5
  garlic clove: 2
  reduced-salt chicken stock: 200 ml
  chipotle paste: 2 tsp
  rapeseed oil: 2 tsp
  ground cumin: 1 tsp
  lime: 1
steps:
  - Blend the tomatoes, onion, garlic, chipotle and cumin. Fry the purée in half the oil over a high heat for 4 minutes, until darker.
  - Add the stock, beans and 300 ml boiling water and simmer for 6 minutes. Add the shredded chicken for 3 minutes, until piping hot.
  - Meanwhile, cut the tortillas into thin strips and crisp in the remaining oil for 4 minutes.
  - Top the soup with the strips and diced avocado and squeeze in the lime.
illustration: { layout: soup, blended: [tinned chopped tomatoes, chipotle paste] }
