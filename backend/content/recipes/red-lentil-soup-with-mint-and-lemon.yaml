title: Red lentil soup with mint and lemon
mealType: lunch
cuisine: Turkish
prepMinutes: 35
servings: 2
ingredients:
  dried red lentils: 130 g
  carrot: 2
  onion: 1
  garlic clove: 2
  tomato purée: 1 tbsp
  gluten-free reduced-salt vegetable stock: 400 ml
  olive oil: 4 tsp
  ground cumin: 1 tsp
  dried mint: 2 tsp
  chilli flakes: 0.5 tsp
  lemon: 1
steps:
  - Chop the onion, carrots and garlic and soften in half the oil over a medium heat for 6 minutes. Stir in the tomato purée and cumin.
  - Add the rinsed lentils, stock and 550 ml water. Simmer for 20 minutes, until the lentils dissolve, then blend smooth.
  - Warm the remaining oil in a small pan, add the mint and chilli and let them foam for 20 seconds.
  - Trickle over the soup and squeeze in plenty of lemon at the table.
illustration: { layout: soup, blended: [dried red lentils, carrot, onion] }
