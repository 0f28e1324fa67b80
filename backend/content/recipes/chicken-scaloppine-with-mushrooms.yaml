title: Chicken scaloppine with mushrooms
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  chestnut mushrooms: 220 g
  spinach: 200 g
  tinned butter beans (drained): 180 g
  dry white wine: 100 ml
  wholemeal flour: 15 g
  balsamic vinegar: 2 tsp
  garlic clove: 2
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Slice the chicken into thin escalopes and dust with the flour and salt. Fry in half the oil over a medium-high heat for 2 minutes a side and lift out.
  - Brown the sliced mushrooms in the remaining oil for 5 minutes. Add the chopped garlic, wine, vinegar and 80 ml water.
  - Return the chicken and simmer for 3 minutes until cooked through and glazed.
  - Meanwhile, warm the beans in a covered pan with the spinach until it wilts. Drain and serve with the chicken and sauce.
illustration: { layout: plate, blended: [] }
