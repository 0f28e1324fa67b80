title: Smoky turkey and avocado stack
mealType: breakfast
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  turkey breast: 180 g
  avocado: 1
  slice of wholemeal bread: 2
  tomato: 1
  rocket: 20 g
  olive oil: 1 tsp
  smoked paprika: 1 tsp
  garlic granules: 0.25 tsp
  lime: 0.5
  salt: 0.125 tsp
steps:
  - Slice the turkey into thin strips like rashers and flatten with a rolling pin. Rub with the oil, paprika, garlic granules and salt.
  - Fry in a non-stick pan over a medium-high heat for 2–3 minutes a side, until browned and white throughout.
  - Toast the bread and crush the avocado with the lime juice.
  - Stack the avocado, thick slices of tomato, turkey and rocket on the toast.
illustration: { layout: toast, blended: [avocado] }
