title: Chicken and cabbage mizutaki
mealType: dinner
cuisine: Japanese
prepMinutes: 45
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  Savoy cabbage: 300 g
  shiitake mushrooms: 120 g
  leek: 1
  carrot: 1
  fresh ginger: 15 g
  dashi: 200 ml
  reduced-salt soy sauce: 2 tsp
  lemon: 1
  mirin: 2 tsp
  wholewheat noodles: 70 g
steps:
  - Cut the chicken into chunks and slice the ginger. Bring to a simmer in the dashi and 700 ml water, skim well and cook gently for 20 minutes until cooked through.
  - Cut the cabbage into squares, slice the leek and carrot on the diagonal and halve the mushrooms. Add to the pot and simmer for 8 minutes until tender.
  - Mix the soy sauce, lemon juice and mirin in small bowls and dip the chicken and vegetables as you eat.
  - Boil the noodles in the remaining broth for 5 minutes and share out to finish the meal.
illustration: { layout: soup, blended: [] }
