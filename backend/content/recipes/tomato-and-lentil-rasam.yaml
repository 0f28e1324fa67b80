title: Tomato and lentil rasam
mealType: lunch
cuisine: Indian
prepMinutes: 40
servings: 2
ingredients:
  dried moong dal: 130 g
  tomato: 4
  tamarind paste: 2 tsp
  garlic clove: 4
  rapeseed oil: 1 tbsp
  cumin seeds: 1.5 tsp
  black pepper: 1 tsp
  mustard seeds: 1 tsp
  ground turmeric: 0.5 tsp
  curry leaf: 12
  fresh coriander: 10 g
  salt: 0.375 tsp
steps:
  - Simmer the rinsed dal with the turmeric in 700 ml water for 22 minutes, until collapsing, then whisk smooth.
  - Pound the garlic, cumin and pepper to a rough paste.
  - Heat the oil over a medium heat and pop the mustard seeds. Add the curry leaves and paste, then the chopped tomatoes and salt, and cook for 6 minutes, until pulpy.
  - Add the dal, tamarind and 250 ml water. Heat until it just froths and stir in the chopped coriander.
illustration: { layout: soup, blended: [dried moong dal, tomato] }
