title: Carrot cake porridge
mealType: breakfast
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  porridge oats: 70 g
  carrot: 2
  semi-skimmed milk: 300 ml
  low-fat Greek yogurt: 80 g
  walnuts: 25 g
  raisins: 15 g
  mixed spice: 1 tsp
  vanilla extract: 0.5 tsp
steps:
  - Finely grate the carrots into a saucepan. Add the oats, raisins, mixed spice, milk and 200 ml water.
  - Bring to a simmer and cook over a low heat for 8 minutes, stirring often, until the carrot is soft and the porridge thick.
  - Meanwhile, beat the vanilla into the yogurt and chop the walnuts.
  - Spoon the porridge into bowls, swirl the yogurt on top and scatter with the nuts.
illustration: { layout: porridge, blended: [porridge oats, semi-skimmed milk] }
