title: French onion soup
mealType: lunch
cuisine: French
prepMinutes: 70
servings: 2
ingredients:
  onion: 4
  slice of wholemeal bread: 2
  reduced-fat Cheddar: 45 g
  dried porcini mushrooms: 8 g
  dry white wine: 80 ml
  reduced-salt vegetable stock: 250 ml
  olive oil: 4 tsp
  garlic clove: 1
  fresh thyme: 3 g
  black pepper: 0.25 tsp
steps:
  - Thinly slice the onions and cook in the oil over a medium-low heat for 40 minutes, stirring often, until deep brown. Meanwhile, soak the porcini in 450 ml boiling water.
  - Add the wine to the onions and boil for 2 minutes. Add the stock, thyme leaves, pepper, chopped porcini and their strained liquid and simmer for 15 minutes.
  - Toast the bread, rub with the garlic, top with the grated Cheddar and grill until bubbling. Float on the soup.
illustration: { layout: soup, blended: [onion] }
