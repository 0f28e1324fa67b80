title: Quinoa and vegetable soup
mealType: lunch
cuisine: Peruvian
prepMinutes: 35
servings: 2
ingredients:
  quinoa: 80 g
  butternut squash: 200 g
  frozen broad beans: 180 g
  tomato: 1
  onion: 0.5
  celery stick: 1
  garlic clove: 2
  red chilli: 1
  gluten-free reduced-salt vegetable stock: 400 ml
  olive oil: 1 tbsp
  ground cumin: 1 tsp
  dried oregano: 1 tsp
  fresh coriander: 10 g
steps:
  - Finely chop the onion, celery, garlic, chilli and tomato. Fry in the oil with the cumin and oregano over a medium heat for 7 minutes, until soft.
  - Rinse the quinoa well and add with the diced squash, stock and 550 ml water. Simmer for 14 minutes.
  - Add the broad beans and cook for 5 minutes, until the squash is tender and the quinoa has uncurled. Stir in the chopped coriander.
illustration: { layout: soup, blended: [] }
