title: Kerala egg roast
mealType: breakfast
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  egg: 4
  onion: 2
  tomato: 2
  fresh ginger: 10 g
  garlic clove: 3
  rapeseed oil: 1 tbsp
  curry leaf: 12
  ground coriander: 2 tsp
  fennel seeds: 0.5 tsp
  paprika: 1 tsp
  black pepper: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Boil the eggs for 9 minutes, then cool, peel and score them.
  - Meanwhile, fry the fennel seeds, curry leaves, thinly sliced onions and salt in the oil over a medium heat for 15 minutes, until deep brown.
  - Add the grated ginger and garlic, coriander, paprika and pepper, then the chopped tomatoes and a splash of water. Cook for 8 minutes, until jammy.
  - Roll the eggs in the masala for 3 minutes, until well coated.
illustration: { layout: stew, blended: [onion, tomato] }
