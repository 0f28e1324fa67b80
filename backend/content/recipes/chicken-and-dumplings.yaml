title: Chicken and dumplings
mealType: dinner
cuisine: American
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 550 g
  wholemeal flour: 150 g
  carrot: 3
  celery stick: 3
  onion: 1
  frozen peas: 200 g
  buttermilk: 130 ml
  reduced-salt chicken stock: 400 ml
  baking powder: 1 tsp
  dried thyme: 1.5 tsp
  rapeseed oil: 2 tbsp
  black pepper: 0.75 tsp
steps:
  - Cut the chicken into chunks and brown in half the oil in a wide pan over a medium-high heat. Add the diced onion, carrots and celery and cook for 6 minutes.
  - Stir in a heaped spoonful of the flour, the thyme, stock and 500 ml water. Simmer for 18 minutes, then add the peas.
  - Mix the remaining flour with the baking powder, pepper, buttermilk and remaining oil to a sticky dough.
  - Drop small spoonfuls on to the stew, cover and simmer for 14 minutes until fluffy right through.
illustration: { layout: stew, blended: [] }
