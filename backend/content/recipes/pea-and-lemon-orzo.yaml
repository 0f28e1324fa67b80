title: Pea and lemon orzo
mealType: lunch
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  wholewheat orzo: 110 g
  frozen peas: 220 g
  spinach: 80 g
  ricotta: 80 g
  shallot: 2
  garlic clove: 1
  reduced-salt vegetable stock: 250 ml
  lemon: 1
  olive oil: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Soften the finely chopped shallots and garlic in the oil over a medium heat for 3 minutes.
  - Stir in the orzo, stock and 200 ml boiling water. Simmer for 8 minutes, stirring often so that it does not stick.
  - Add the peas and spinach and cook for 3 minutes until the orzo is tender and still a little soupy.
  - Off the heat, beat in the ricotta, pepper, lemon zest and juice to taste.
illustration: { layout: pilaf, blended: [ricotta] }
