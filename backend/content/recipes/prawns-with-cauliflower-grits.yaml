title: Prawns with cauliflower grits
mealType: breakfast
cuisine: American
prepMinutes: 25
servings: 2
ingredients:
  raw peeled prawns: 200 g
  cauliflower: 300 g
  polenta: 40 g
  semi-skimmed milk: 200 ml
  reduced-fat Cheddar: 30 g
  spring onion: 3
  garlic clove: 2
  olive oil: 2 tsp
  Cajun seasoning: 1.5 tsp
  lemon: 0.5
steps:
  - Coarsely grate the cauliflower. Bring to a simmer with the milk and 200 ml water, then rain in the polenta.
  - Cook over a low heat for 15 minutes, stirring often, until soft. Beat in the grated cheese.
  - Toss the prawns with the Cajun seasoning and crushed garlic. Fry in the oil over a high heat for 3 minutes, until pink throughout, then add the lemon juice.
  - Spoon over the grits and scatter with sliced spring onions.
illustration: { layout: grain_bowl, blended: [cauliflower, polenta, semi-skimmed milk, reduced-fat Cheddar] }
