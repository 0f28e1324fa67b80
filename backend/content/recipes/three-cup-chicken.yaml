title: Three-cup chicken
mealType: dinner
cuisine: Taiwanese
prepMinutes: 20
servings: 2
ingredients:
  skinless boneless chicken thighs: 300 g
  green beans: 250 g
  garlic clove: 8
  fresh ginger: 25 g
  red chilli: 1
  fresh basil: 25 g
  toasted sesame oil: 1 tbsp
  Shaoxing wine: 3 tbsp
  reduced-salt soy sauce: 4 tsp
  soft brown sugar: 1 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes, adding the halved beans for the last 5, and drain.
  - Meanwhile, slice the ginger and chilli, halve the garlic and cut the chicken into small chunks. Fry the ginger and garlic in the sesame oil over a medium heat for 2 minutes.
  - Raise the heat and brown the chicken for 4 minutes. Add the chilli, wine, soy sauce and sugar and bubble for 6 minutes until syrupy and cooked through.
  - Fold in the basil leaves off the heat and serve with the bulgur and beans.
illustration: { layout: stir_fry, blended: [] }
