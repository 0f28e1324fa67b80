title: Bouillabaisse
mealType: dinner
cuisine: French
prepMinutes: 50
servings: 4
ingredients:
  cod fillet: 350 g
  sea bass fillet: 250 g
  mussels in the shell: 500 g
  fennel bulb: 2
  leek: 2
  new potatoes: 450 g
  tinned chopped tomatoes: 400 g
  fish stock: 400 ml
  garlic clove: 4
  orange: 0.5
  saffron: 0.5 tsp
  cayenne pepper: 0.25 tsp
  olive oil: 3 tbsp
steps:
  - Slice the fennel, leeks and garlic and soften in the oil in a large pan over a medium heat for 10 minutes.
  - Add the tomatoes, stock, saffron, cayenne, pared orange zest, sliced potatoes and 500 ml water. Boil briskly for 18 minutes until the potatoes are tender.
  - Scrub the mussels, discarding any that stay open when tapped. Cut the fish into large pieces.
  - Lower in the fish and mussels, cover and simmer for 5 minutes until opaque. Discard unopened shells and finish with a squeeze of the orange and the fennel fronds.
illustration: { layout: soup, blended: [tinned chopped tomatoes] }
