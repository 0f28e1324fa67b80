title: Ginger-braised chicken
mealType: dinner
cuisine: Vietnamese
prepMinutes: 40
servings: 2
ingredients:
  skinless boneless chicken thighs: 320 g
  fresh ginger: 50 g
  shallot: 3
  garlic clove: 3
  red chilli: 1
  fish sauce: 1.5 tsp
  soft brown sugar: 1.5 tsp
  black pepper: 0.5 tsp
  rapeseed oil: 2 tsp
  spring greens: 280 g
  brown basmati rice: 75 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, cut the chicken into chunks and the ginger into matchsticks, and slice the shallots, garlic and chilli.
  - Melt the sugar in the oil over a medium heat until deep amber. Add the ginger, shallots and garlic for 1 minute, then the chicken for 4.
  - Add the fish sauce, chilli and 150 ml water. Cover and simmer for 12 minutes, then uncover and reduce for 6 until glossy and cooked through. Season with the pepper.
  - Shred the greens, boil for 3 minutes and serve alongside with the rice.
illustration: { layout: stew, blended: [] }
