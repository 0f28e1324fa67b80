title: Turkey meatballs in tomato sauce
mealType: dinner
cuisine: Italian
prepMinutes: 45
servings: 4
ingredients:
  lean turkey mince: 500 g
  tinned chopped tomatoes: 800 g
  wholewheat orzo: 170 g
  courgette: 1
  onion: 1
  wholemeal breadcrumbs: 40 g
  garlic clove: 3
  fennel seeds: 1 tsp
  fresh basil: 15 g
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Grate the courgette and squeeze it dry. Mix with the turkey, breadcrumbs, crushed fennel seeds and half the salt and roll into small balls with wet hands.
  - Brown in the oil over a medium-high heat for 6 minutes and lift out.
  - Soften the chopped onion and garlic in the pan, add the tomatoes and remaining salt, then return the meatballs. Simmer for 20 minutes until cooked through.
  - Boil the orzo for 9 minutes, drain and top with the meatballs, sauce and torn basil.
illustration: { layout: meatballs, blended: [tinned chopped tomatoes] }
