title: Chicken fajitas
mealType: dinner
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 260 g
  wholemeal tortilla: 2
  red pepper: 1
  green pepper: 1
  red onion: 1
  avocado: 0.5
  garlic clove: 2
  smoked paprika: 2 tsp
  ground cumin: 1 tsp
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Slice the chicken into strips and toss with the crushed garlic, paprika, cumin, salt and half the oil. Slice the peppers and onion.
  - Char the vegetables in the remaining oil in a very hot pan for 4 minutes and lift out.
  - Fry the chicken for 5–6 minutes until browned and cooked through. Return the vegetables and squeeze in half the lime.
  - Mash the avocado with the remaining lime juice. Warm the tortillas, spread with the avocado and roll up with as much filling as they hold, serving the rest alongside.
illustration: { layout: wrap, blended: [] }
