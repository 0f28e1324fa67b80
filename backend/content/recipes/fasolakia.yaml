title: Fasolakia
mealType: lunch
cuisine: Greek
prepMinutes: 60
servings: 2
ingredients:
  green beans: 450 g
  new potatoes: 250 g
  tomato: 3
  onion: 1
  carrot: 1
  garlic clove: 2
  fresh parsley: 15 g
  dried oregano: 1 tsp
  olive oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Soften the chopped onion in the oil in a wide pan over a medium heat for 7 minutes, then add the sliced garlic.
  - Add the trimmed beans, quartered potatoes and sliced carrot and turn in the oil for 3 minutes.
  - Grate in the tomatoes and add the oregano, salt, pepper and 150 ml water. Cover and simmer for 40 minutes until the beans are completely soft and little liquid remains.
  - Stir in the chopped parsley and eat warm rather than hot.
illustration: { layout: stew, blended: [tomato] }
