title: Dak galbi
mealType: dinner
cuisine: Korean
prepMinutes: 40
servings: 2
ingredients:
  skinless boneless chicken thighs: 300 g
  white cabbage: 300 g
  sweet potatoes: 220 g
  onion: 1
  garlic clove: 3
  gochujang: 1 tbsp
  gochugaru: 2 tsp
  curry powder: 0.5 tsp
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 1 tbsp
steps:
  - Crush the garlic and mix with the gochujang, gochugaru, curry powder and soy sauce. Cut the chicken into bite-sized pieces, coat and leave for 10 minutes.
  - Cut the sweet potatoes into thin batons, the cabbage into squares and the onion into slices.
  - Spread the vegetables in the oil in a wide pan, top with the chicken and add 75 ml water. Cover and cook over a medium heat for 10 minutes.
  - Uncover and stir-fry on high for 7 minutes until the chicken is cooked through and the sauce is catching.
illustration: { layout: stir_fry, blended: [] }
