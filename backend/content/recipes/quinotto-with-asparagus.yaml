title: Quinotto with asparagus
mealType: dinner
cuisine: Peruvian
prepMinutes: 35
servings: 2
ingredients:
  quinoa: 110 g
  asparagus: 250 g
  frozen broad beans: 150 g
  onion: 1
  garlic clove: 2
  red chilli: 0.5
  ground turmeric: 0.25 tsp
  gluten-free reduced-salt vegetable stock: 200 ml
  light soft cheese: 35 g
  feta: 25 g
  lime: 0.5
  olive oil: 2 tsp
steps:
  - Finely chop the onion, garlic and chilli and soften in the oil over a medium heat for 6 minutes.
  - Stir in the rinsed quinoa and turmeric. Mix the stock with 300 ml hot water and add a ladleful at a time, stirring, for 13 minutes.
  - Cut the asparagus into short lengths and add with the broad beans. Cook for 5 minutes more until tender and the quinoa is loose and plump.
  - Beat in the soft cheese and lime juice off the heat and crumble the feta over each bowl.
illustration: { layout: pilaf, blended: [] }
