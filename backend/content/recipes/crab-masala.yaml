title: Crab masala
mealType: dinner
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  white crab meat: 220 g
  frozen peas: 140 g
  tomato: 3
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  fennel seeds: 1 tsp
  curry leaf: 10
  ground coriander: 2 tsp
  cayenne pepper: 0.5 tsp
  black pepper: 0.5 tsp
  lime: 0.5
  rapeseed oil: 4 tsp
  brown basmati rice: 70 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, finely chop the onion and tomatoes and grate the garlic and ginger.
  - Sizzle the fennel seeds and curry leaves in the oil, add the onion and fry over a medium heat for 10 minutes until brown.
  - Stir in the garlic, ginger, coriander and cayenne, then the tomatoes. Cook for 8 minutes to a thick paste, add the peas and 100 ml water and simmer for 3 more.
  - Fold in the crab and pepper and heat for 2 minutes until piping hot. Squeeze in the lime and serve with the rice.
illustration: { layout: stew, blended: [tomato] }
