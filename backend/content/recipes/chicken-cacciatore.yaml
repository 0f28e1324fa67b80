title: Chicken cacciatore
mealType: dinner
cuisine: Italian
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  tinned chopped tomatoes: 800 g
  tinned cannellini beans (drained): 400 g
  chestnut mushrooms: 200 g
  onion: 1
  red pepper: 1
  black olives: 50 g
  dry white wine: 125 ml
  garlic clove: 3
  fresh rosemary: 5 g
  olive oil: 2 tbsp
steps:
  - Brown the chicken in the oil in a wide pan over a medium-high heat for 8 minutes, turning once. Set aside.
  - Slice the onion, pepper and mushrooms and fry for 7 minutes. Add the chopped garlic and rosemary, then the wine, and reduce by half.
  - Add the tomatoes and chicken and simmer, half covered, for 25 minutes until the meat pulls apart easily.
  - Stir in the beans and olives and cook uncovered for 5 minutes to thicken.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
