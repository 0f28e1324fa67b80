title: Chilli con carne
mealType: dinner
cuisine: American
prepMinutes: 60
servings: 4
ingredients:
  lean beef mince: 400 g
  tinned kidney beans (drained): 400 g
  tinned chopped tomatoes: 800 g
  brown basmati rice: 120 g
  onion: 1
  red pepper: 2
  garlic clove: 3
  chilli powder: 2 tsp
  ground cumin: 1 tbsp
  dried oregano: 1 tsp
  cocoa powder: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Brown the mince in the oil in a large pan over a high heat. Add the diced onion and peppers and cook over a medium heat for 6 minutes.
  - Stir in the crushed garlic, chilli powder, cumin and oregano for a minute, then the tomatoes, cocoa, salt and 150 ml water.
  - Simmer, half covered, for 25 minutes. Add the beans and cook for 15 minutes more until thick and dark.
  - Meanwhile, boil the rice for 25 minutes, drain and serve with the chilli.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
