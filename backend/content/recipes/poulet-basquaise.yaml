title: Poulet basquaise
mealType: dinner
cuisine: French
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  red pepper: 3
  green pepper: 2
  onion: 2
  tinned chopped tomatoes: 400 g
  Serrano ham: 30 g
  brown basmati rice: 140 g
  dry white wine: 100 ml
  garlic clove: 3
  paprika: 2 tsp
  cayenne pepper: 0.25 tsp
  olive oil: 2 tbsp
steps:
  - Brown the chicken in the oil in a wide casserole over a medium-high heat for 4 minutes a side. Lift out.
  - Slice the peppers, onions and garlic and cook over a medium heat for 12 minutes until limp. Stir in the shredded ham, paprika and cayenne.
  - Add the wine, let it bubble, then add the tomatoes and chicken. Simmer, half covered, for 30 minutes until the sauce is thick and the chicken cooked through.
  - Meanwhile, boil the rice for 25 minutes, drain and serve with the chicken.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
