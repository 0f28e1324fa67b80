title: Broccoli and Cheddar soup
mealType: lunch
cuisine: British
prepMinutes: 25
servings: 2
ingredients:
  broccoli: 400 g
  tinned cannellini beans (drained): 180 g
  reduced-fat Cheddar: 45 g
  leek: 1
  semi-skimmed milk: 120 ml
  gluten-free reduced-salt vegetable stock: 160 ml
  olive oil: 2 tsp
  Dijon mustard: 0.5 tsp
  ground nutmeg: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the leek and the broccoli stalks and sweat in the oil over a medium-low heat for 6 minutes.
  - Add the beans, stock and 450 ml water and bring to the boil. Drop in the florets and simmer uncovered for 6 minutes, until tender but still green.
  - Blend with the milk, mustard, nutmeg and most of the grated Cheddar. Warm through without boiling and top with the remaining cheese and the pepper.
illustration:
  { layout: soup, blended: [broccoli, tinned cannellini beans (drained), leek, semi-skimmed milk] }
