title: Lemon chicken with mangetout
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  mangetout: 280 g
  lemon: 1
  fresh ginger: 15 g
  garlic clove: 2
  honey: 1 tsp
  reduced-salt soy sauce: 4 tsp
  cornflour: 1 tbsp
  sesame seeds: 6 g
  rapeseed oil: 1 tbsp
  wholewheat noodles: 80 g
steps:
  - Slice the chicken thinly and toss with the cornflour. Finely grate the lemon zest, ginger and garlic and mix with the lemon juice, honey, soy sauce and 100 ml water.
  - Boil the noodles for 5 minutes and drain.
  - Fry the chicken in the oil over a high heat for 5 minutes until golden and cooked through. Add the mangetout and toss for 2 minutes.
  - Pour in the sauce and bubble for 1 minute until it glazes the chicken. Sprinkle with the sesame seeds and serve on the noodles.
illustration: { layout: stir_fry, blended: [] }
