title: Leek and potato soup
mealType: lunch
cuisine: British
prepMinutes: 35
servings: 2
ingredients:
  leek: 2
  potatoes: 180 g
  tinned butter beans (drained): 220 g
  semi-skimmed milk: 150 ml
  gluten-free reduced-salt vegetable stock: 250 ml
  olive oil: 4 tsp
  bay leaf: 1
  fresh chives: 6 g
  black pepper: 0.25 tsp
steps:
  - Slice and rinse the leeks. Cook in the oil, covered, over a low heat for 10 minutes, until soft but not coloured.
  - Dice the potatoes, skins on, and add with the bay, stock and 350 ml water. Simmer for 12 minutes, until tender, then add the beans for 3 minutes.
  - Remove the bay, pour in the milk and blend until smooth. Reheat gently and finish with the pepper and snipped chives.
illustration:
  { layout: soup, blended: [leek, potatoes, tinned butter beans (drained), semi-skimmed milk] }
