title: Fish pepper soup
mealType: lunch
cuisine: Nigerian
prepMinutes: 35
servings: 2
ingredients:
  sea bass fillet: 320 g
  plantain: 1
  okra: 180 g
  spinach: 100 g
  onion: 1
  fresh ginger: 20 g
  garlic clove: 2
  Scotch bonnet chilli: 0.5
  fish stock: 400 ml
  ground allspice: 0.5 tsp
  ground nutmeg: 0.25 tsp
  black pepper: 0.5 tsp
  fresh basil: 12 g
steps:
  - Blend the onion, ginger, garlic and deseeded chilli with the stock. Pour into a pan with the allspice, nutmeg, pepper and 400 ml water and bring to the boil.
  - Peel and thickly slice the plantain, a green one if possible. Add it and simmer for 15 minutes, until nearly tender.
  - Add the trimmed okra and the fish, in large pieces. Simmer without stirring for 6 minutes, until the fish flakes.
  - Push in the spinach and torn basil and let them wilt.
illustration: { layout: soup, blended: [] }
