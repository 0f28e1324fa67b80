title: Beef mafé
mealType: dinner
cuisine: Malian
prepMinutes: 125
servings: 4
ingredients:
  lean stewing beef: 500 g
  peanut butter: 90 g
  sweet potatoes: 400 g
  white cabbage: 350 g
  carrot: 2
  onion: 1
  tinned chopped tomatoes: 400 g
  garlic clove: 3
  fresh ginger: 20 g
  Scotch bonnet chilli: 1
  rapeseed oil: 2 tsp
  salt: 0.625 tsp
steps:
  - Cube the beef and brown in the oil in a casserole over a high heat. Add the chopped onion, garlic and ginger and fry over a medium heat for 5 minutes.
  - Add the tomatoes, salt and 600 ml water, cover and simmer for 1 hour.
  - Slacken the peanut butter with a ladle of broth and stir it in. Add the sweet potatoes, carrots and cabbage in large chunks, and the whole chilli.
  - Simmer half covered for 40 minutes, stirring often, until the beef is tender and the sauce thick. Remove the chilli before serving.
illustration: { layout: stew, blended: [peanut butter, tinned chopped tomatoes] }
