title: Ash reshteh
mealType: lunch
cuisine: Persian
prepMinutes: 60
servings: 4
ingredients:
  spinach: 300 g
  tinned kidney beans (drained): 240 g
  tinned chickpeas (drained): 120 g
  dried green lentils: 80 g
  wholewheat spaghetti: 90 g
  onion: 2
  fresh parsley: 50 g
  fresh dill: 30 g
  low-fat Greek yogurt: 120 g
  garlic clove: 4
  olive oil: 3 tbsp
  ground turmeric: 1 tsp
  dried mint: 1 tbsp
  salt: 0.5 tsp
steps:
  - Slice the onions and fry in the oil over a medium heat for 15 minutes, until brown. Add the sliced garlic and mint for 1 minute, then lift out half.
  - Add the turmeric, lentils and 1.5 litres water to the pan and simmer for 20 minutes.
  - Add the chopped spinach, parsley and dill, the beans, chickpeas, salt and broken spaghetti. Simmer for 15 minutes, stirring, until thick.
  - Top with the yogurt and reserved onions.
illustration: { layout: soup, blended: [spinach, fresh parsley] }
