title: Chicken adobo
mealType: dinner
cuisine: Filipino
prepMinutes: 50
servings: 2
ingredients:
  skinless boneless chicken thighs: 320 g
  green beans: 300 g
  onion: 1
  garlic clove: 8
  cider vinegar: 4 tbsp
  reduced-salt soy sauce: 4 tsp
  bay leaf: 3
  black pepper: 1 tsp
  rapeseed oil: 2 tsp
  brown basmati rice: 75 g
steps:
  - Brown the whole thighs in the oil over a medium-high heat for 4 minutes a side. Add the sliced onion and bruised garlic and fry for 3 minutes.
  - Add the vinegar, soy sauce, bay leaves, pepper and 200 ml water. Boil for 2 minutes without stirring, then cover and simmer for 20. Meanwhile, boil the rice for 25 minutes and drain.
  - Add the beans and cook uncovered for 10 minutes, turning the chicken, until it is cooked through and the sauce has reduced to a glaze.
  - Remove the bay leaves and serve over the rice.
illustration: { layout: stew, blended: [] }
