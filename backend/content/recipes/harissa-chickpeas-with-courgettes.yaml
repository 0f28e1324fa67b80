title: Harissa chickpeas with courgettes
mealType: dinner
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 320 g
  courgette: 2
  cherry tomatoes: 200 g
  harissa paste: 1 tbsp
  tahini: 20 g
  garlic clove: 2
  cumin seeds: 1 tsp
  lemon: 0.5
  fresh mint: 8 g
  olive oil: 1 tbsp
steps:
  - Cut the courgettes into thick half-moons and fry in the oil over a high heat for 6 minutes until well browned.
  - Add the cumin and sliced garlic for a minute, then the harissa, halved tomatoes, chickpeas and 100 ml water. Simmer for 6 minutes until the tomatoes collapse.
  - Stir the tahini with the lemon juice and enough cold water to make it pourable.
  - Drizzle over the chickpeas and scatter with the torn mint.
illustration: { layout: stew, blended: [] }
