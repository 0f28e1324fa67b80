title: Harira
mealType: lunch
cuisine: Moroccan
prepMinutes: 55
servings: 4
ingredients:
  tinned chickpeas (drained): 300 g
  dried green lentils: 140 g
  tinned chopped tomatoes: 800 g
  onion: 1
  celery stick: 3
  gram flour: 20 g
  fresh coriander: 30 g
  olive oil: 3 tbsp
  ras el hanout: 1 tbsp
  ground ginger: 1 tsp
  ground turmeric: 1 tsp
  lemon: 1
  salt: 0.5 tsp
steps:
  - Finely chop the onion, celery and coriander stalks and soften in the oil over a medium heat for 8 minutes. Stir in the spices.
  - Add the tomatoes, rinsed lentils and 1.2 litres water. Simmer for 30 minutes, until the lentils are tender.
  - Whisk the gram flour with a little cold water and stir in with the chickpeas and salt. Simmer for 8 minutes, until velvety.
  - Add the chopped coriander leaves and the lemon juice.
illustration: { layout: soup, blended: [tinned chopped tomatoes] }
