title: Syrniki with cherries
mealType: breakfast
cuisine: Ukrainian
prepMinutes: 30
servings: 2
ingredients:
  quark: 300 g
  wholemeal flour: 65 g
  egg: 1
  frozen cherries: 160 g
  reduced-fat soured cream: 40 g
  rapeseed oil: 2 tsp
  vanilla extract: 1 tsp
  lemon: 0.5
steps:
  - Press the quark in a clean cloth to remove excess liquid. Mix with the egg, vanilla, grated lemon zest and three-quarters of the flour.
  - Drop spoonfuls into the remaining flour and pat into thick little cakes.
  - Fry in the oil over a medium-low heat, covered, for 4 minutes a side, until golden and firm.
  - Simmer the cherries with the lemon juice for 5 minutes and spoon over, with the soured cream.
illustration: { layout: pancakes, blended: [quark, wholemeal flour, egg] }
