title: Fish soup with rouille toast
mealType: lunch
cuisine: French
prepMinutes: 40
servings: 2
ingredients:
  cod fillet: 280 g
  tinned chopped tomatoes: 400 g
  fennel bulb: 1
  onion: 0.5
  fish stock: 200 ml
  slice of wholemeal bread: 2
  jarred roasted red peppers (drained): 40 g
  garlic clove: 3
  olive oil: 5 tsp
  saffron: 0.25 tsp
  cayenne pepper: 0.125 tsp
steps:
  - Finely slice the fennel, onion and most of the garlic. Soften in half the oil over a medium heat for 10 minutes.
  - Add the tomatoes, saffron, stock and 300 ml water and simmer for 15 minutes.
  - Blend the peppers, cayenne, remaining garlic and oil with a torn corner of the bread to make the rouille. Toast the rest of the bread.
  - Poach the cod, in chunks, in the soup for 5 minutes, until it flakes. Serve with the toast spread with rouille.
illustration: { layout: soup, blended: [tinned chopped tomatoes] }
