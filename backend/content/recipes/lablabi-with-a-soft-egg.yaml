title: Lablabi with a soft egg
mealType: breakfast
cuisine: Tunisian
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 280 g
  egg: 2
  slice of wholemeal bread: 1
  garlic clove: 3
  olive oil: 2 tsp
  ground cumin: 2 tsp
  harissa paste: 2 tsp
  capers: 2 tsp
  lemon: 0.5
steps:
  - Simmer the rinsed chickpeas with the crushed garlic, cumin, half the harissa and 450 ml water for 12 minutes, crushing a ladleful to give the broth body.
  - Meanwhile, boil the eggs for 6 minutes, cool briefly and peel.
  - Toast the bread, tear it into bowls and ladle the chickpeas and broth over.
  - Split an egg into each bowl and finish with the capers, oil, lemon juice and remaining harissa.
illustration: { layout: soup, blended: [] }
