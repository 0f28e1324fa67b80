title: Turkey and avocado roll-ups
mealType: snack
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  turkey breast: 140 g
  avocado: 0.5
  romaine lettuce: 80 g
  red pepper: 0.5
  lime: 0.5
  olive oil: 1 tsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Bat the turkey out to 5 mm thick and rub with the oil, paprika and salt. Fry over a medium-high heat for 3 minutes a side, until no pink remains, then slice into strips.
  - Mash the avocado with the lime juice and cut the pepper into matchsticks.
  - Flatten the ribs of the lettuce leaves and spread with the avocado. Lay turkey and pepper across each, roll up tightly and secure with a cocktail stick.
illustration: { layout: snack_plate, blended: [] }
