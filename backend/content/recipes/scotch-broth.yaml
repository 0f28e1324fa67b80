title: Scotch broth
mealType: lunch
cuisine: Scottish
prepMinutes: 100
servings: 4
ingredients:
  lean lamb leg: 380 g
  pearl barley: 110 g
  dried yellow split peas: 80 g
  swede: 250 g
  carrot: 2
  leek: 1
  kale: 100 g
  reduced-salt chicken stock: 700 ml
  rapeseed oil: 1 tbsp
  bay leaf: 2
  fresh parsley: 15 g
  black pepper: 0.5 tsp
steps:
  - Cut the lamb into small cubes and brown in the oil over a high heat for 5 minutes.
  - Add the rinsed barley and split peas, the bay, stock and 1.2 litres water. Boil for 10 minutes, skimming, then cover and simmer for 45 minutes.
  - Dice the swede and carrots, slice the leek and add them. Simmer for 25 minutes, until the lamb is tender.
  - Stir in the shredded kale for 5 minutes. Remove the bay and add the pepper and chopped parsley.
illustration: { layout: soup, blended: [] }
