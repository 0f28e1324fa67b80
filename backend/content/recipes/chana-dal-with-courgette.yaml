title: Chana dal with courgette
mealType: dinner
cuisine: Pakistani
prepMinutes: 70
servings: 2
ingredients:
  dried chana dal: 150 g
  courgette: 2
  onion: 1
  tomato: 2
  garlic clove: 3
  fresh ginger: 10 g
  ground turmeric: 0.5 tsp
  cumin seeds: 1.5 tsp
  chilli flakes: 0.5 tsp
  garam masala: 1 tsp
  rapeseed oil: 1 tbsp
  salt: 0.375 tsp
steps:
  - Rinse the dal and boil with the turmeric in 800 ml water for 10 minutes. Half cover and simmer for 40 minutes until it crushes easily, topping up if needed.
  - Meanwhile, slice the onion and fry with the cumin in the oil over a medium heat for 8 minutes. Grate in the garlic and ginger, add the chilli flakes and chopped tomatoes and cook for 5 minutes.
  - Cut the courgettes into chunks and stir into the dal with the onion mixture and salt.
  - Simmer for 12 minutes until the courgettes are translucent, then add the garam masala.
illustration: { layout: stew, blended: [dried chana dal] }
