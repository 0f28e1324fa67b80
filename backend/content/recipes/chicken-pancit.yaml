title: Chicken pancit
mealType: lunch
cuisine: Filipino
prepMinutes: 20
servings: 2
ingredients:
  brown rice noodles: 85 g
  skinless boneless chicken thighs: 240 g
  Savoy cabbage: 220 g
  carrot: 1
  mangetout: 100 g
  onion: 0.5
  garlic clove: 4
  reduced-salt soy sauce: 4 tsp
  black pepper: 0.5 tsp
  lemon: 1
  rapeseed oil: 1 tbsp
steps:
  - Soak the noodles in boiling water while you thinly slice the chicken, cabbage, carrot, onion and garlic.
  - Fry the chicken, onion and garlic in the oil over a high heat for 5 minutes until cooked through. Add the carrot, cabbage and mangetout for 2 minutes, then tip everything onto a plate.
  - Boil the soy sauce, pepper and 150 ml water in the pan. Add the drained noodles and toss for 3 minutes until they have absorbed it.
  - Fold the chicken and vegetables back in and squeeze over the lemon.
illustration: { layout: noodles, blended: [] }
