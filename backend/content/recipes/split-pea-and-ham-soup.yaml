title: Split pea and ham soup
mealType: lunch
cuisine: British
prepMinutes: 80
servings: 4
ingredients:
  dried yellow split peas: 300 g
  lean ham: 140 g
  onion: 1
  carrot: 2
  celery stick: 2
  reduced-salt chicken stock: 300 ml
  olive oil: 2 tbsp
  bay leaf: 2
  dried thyme: 1 tsp
  cider vinegar: 2 tsp
  black pepper: 0.5 tsp
steps:
  - Dice the onion, carrots and celery and soften in the oil over a medium heat for 8 minutes.
  - Add the rinsed split peas, bay, thyme, stock and 1.3 litres water. Boil for 10 minutes, skimming, then simmer partly covered for 50 minutes, until the peas fall apart.
  - Remove the bay and mash roughly, thinning with water if needed.
  - Shred the ham and heat it through in the soup for 3 minutes. Season with the vinegar and pepper.
illustration: { layout: soup, blended: [dried yellow split peas] }
