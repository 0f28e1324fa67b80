title: Chicken karahi
mealType: dinner
cuisine: Pakistani
prepMinutes: 35
servings: 2
ingredients:
  skinless boneless chicken thighs: 320 g
  tomato: 5
  fresh ginger: 30 g
  garlic clove: 4
  green chilli: 3
  ground coriander: 2 tsp
  cumin seeds: 1 tsp
  black pepper: 1 tsp
  fresh coriander: 15 g
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
  wholemeal chapati: 2
steps:
  - Cut the chicken into chunks and halve the tomatoes. Crush the garlic, grate half the ginger and cut the rest into matchsticks.
  - Fry the chicken in the oil in a wok over a high heat for 5 minutes. Add the garlic, grated ginger, cumin, ground coriander and salt.
  - Lay the tomatoes on top, cover and cook over a medium heat for 10 minutes. Pull off their skins, then stir over a high heat for 8 minutes until the sauce clings and the chicken is cooked through.
  - Add the slit chillies, pepper, ginger matchsticks and chopped coriander. Serve with the warmed chapatis.
illustration: { layout: stew, blended: [tomato] }
