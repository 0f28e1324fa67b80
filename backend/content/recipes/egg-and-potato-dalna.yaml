title: Egg and potato dalna
mealType: dinner
cuisine: Bangladeshi
prepMinutes: 45
servings: 2
ingredients:
  egg: 4
  new potatoes: 280 g
  frozen peas: 160 g
  onion: 1
  tomato: 2
  garlic clove: 2
  fresh ginger: 15 g
  ground turmeric: 1 tsp
  ground cumin: 1 tsp
  garam masala: 1 tsp
  green chilli: 2
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Boil the eggs for 9 minutes, cool and peel. Halve the potatoes and rub both with half the turmeric.
  - Fry the eggs and potatoes in the oil over a medium-high heat for 5 minutes until blistered. Lift out the eggs.
  - Blend the onion, tomatoes, garlic and ginger. Add to the potatoes with the cumin, salt and remaining turmeric and fry for 6 minutes.
  - Add 250 ml water, cover and simmer for 12 minutes until tender. Add the eggs, peas, slit chillies and garam masala and heat for 4 minutes.
illustration: { layout: stew, blended: [tomato, onion] }
