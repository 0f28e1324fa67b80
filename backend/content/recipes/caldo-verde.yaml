title: Caldo verde
mealType: lunch
cuisine: Portuguese
prepMinutes: 40
servings: 4
ingredients:
  spring greens: 350 g
  potatoes: 450 g
  tinned butter beans (drained): 400 g
  chorizo: 70 g
  onion: 1
  garlic clove: 4
  olive oil: 2 tbsp
  black pepper: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Chop the onion and garlic and soften in the oil over a medium heat for 6 minutes.
  - Add the diced potatoes, salt and 1.3 litres water and simmer for 15 minutes. Add the beans, heat through and blend smooth.
  - Roll up the greens, slice them hair-thin and simmer in the soup for 4 minutes.
  - Thinly slice the chorizo and crisp in a dry pan for 3 minutes. Lay it on the soup and season with the pepper.
illustration: { layout: soup, blended: [potatoes, tinned butter beans (drained), onion] }
