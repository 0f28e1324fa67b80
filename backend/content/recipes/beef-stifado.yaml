title: Beef stifado
mealType: dinner
cuisine: Greek
prepMinutes: 150
servings: 4
ingredients:
  lean stewing beef: 550 g
  shallot: 14
  tinned chopped tomatoes: 400 g
  bulgur wheat: 130 g
  red wine: 150 ml
  red wine vinegar: 2 tbsp
  garlic clove: 3
  ground cinnamon: 0.75 tsp
  ground allspice: 0.5 tsp
  bay leaf: 2
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Cut the beef into large chunks and brown in half the oil in a casserole over a high heat.
  - Add the sliced garlic, spices, bay and salt, then the wine, vinegar, tomatoes and 250 ml water. Cover and simmer gently for 75 minutes.
  - Peel the shallots, brown them whole in the remaining oil and add to the pot. Cook for 50 minutes more, shaking rather than stirring, until the beef is tender and the sauce dark.
  - Boil the bulgur for 12 minutes, drain and serve under the stew, leaving the bay behind.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
