title: Chicken tikka masala
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  skinless chicken breast: 280 g
  low-fat Greek yogurt: 100 g
  passata: 250 g
  onion: 1
  green pepper: 1
  garlic clove: 3
  fresh ginger: 15 g
  garam masala: 1 tbsp
  paprika: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Cube the chicken and grate the garlic and ginger. Mix the chicken with half each of the yogurt, garlic, ginger, garam masala and salt, and leave for 15 minutes.
  - Finely chop the onion and fry in the oil over a medium heat for 8 minutes. Stir in the paprika and remaining garlic, ginger, garam masala and salt, then the passata and 100 ml water. Simmer for 10 minutes.
  - Meanwhile, cut the pepper into squares. Grill it with the chicken on high for 10–12 minutes, turning, until charred and cooked through.
  - Fold both into the sauce off the heat with the remaining yogurt. Serve with the warmed chapatis.
illustration: { layout: stew, blended: [passata, low-fat Greek yogurt] }
