title: Chicken piccata with broccoli
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  broccoli: 320 g
  wholewheat orzo: 80 g
  wholemeal flour: 15 g
  lemon: 1
  capers: 4 tsp
  reduced-salt chicken stock: 125 ml
  garlic clove: 1
  fresh parsley: 10 g
  olive oil: 4 tsp
steps:
  - Boil the orzo for 9 minutes, adding the broccoli florets for the last 4, and drain.
  - Meanwhile, split the chicken horizontally, bat out to 1 cm thick and dust with the flour. Fry in the oil over a medium-high heat for 3 minutes a side until cooked through, then lift out.
  - Add the sliced garlic, stock, lemon juice and rinsed capers and boil for 2 minutes.
  - Turn the chicken in the sauce with the chopped parsley and serve with the orzo and broccoli.
illustration: { layout: plate, blended: [] }
