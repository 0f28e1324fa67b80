title: Chettinad pepper chicken
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  skinless boneless chicken thighs: 300 g
  shallot: 5
  tomato: 2
  garlic clove: 4
  fresh ginger: 15 g
  black pepper: 2 tsp
  fennel seeds: 2 tsp
  ground coriander: 1 tbsp
  curry leaf: 15
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  brown basmati rice: 70 g
  Savoy cabbage: 200 g
steps:
  - Toast the fennel seeds in a dry pan for 1 minute, crush, and mix with the pepper and coriander. Boil the rice for 25 minutes.
  - Meanwhile, slice the shallots and fry with the curry leaves in the oil over a medium heat for 7 minutes. Grate in the garlic and ginger.
  - Add the chicken in chunks, the chopped tomatoes, salt and two-thirds of the spice mix. Cover and cook for 15 minutes until cooked through.
  - Uncover, add the remaining spice and fry for 5 minutes until dark. Shred the cabbage, steam for 4 minutes and serve alongside with the drained rice.
illustration: { layout: stew, blended: [tomato] }
