title: Sea bass with fennel and olives
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 280 g
  fennel bulb: 2
  tinned chickpeas (drained): 140 g
  black olives: 30 g
  orange: 1
  garlic clove: 1
  fresh basil: 8 g
  olive oil: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the fennel thinly and fry in half the oil over a medium-high heat for 5 minutes. Add the sliced garlic, chickpeas and a splash of water, cover and cook for 5 minutes until tender.
  - Meanwhile, score the fish skin and season with the pepper. Fry skin down in the remaining oil for 4 minutes, then turn for 1 minute until opaque.
  - Peel and segment the orange and fold into the fennel with the halved olives.
  - Top with the fish and torn basil.
illustration: { layout: plate, blended: [] }
