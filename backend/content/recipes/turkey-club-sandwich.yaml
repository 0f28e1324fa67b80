title: Turkey club sandwich
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  slice of wholemeal bread: 4
  turkey breast: 180 g
  lean back bacon: 45 g
  avocado: 0.5
  tomato: 2
  Little Gem lettuce: 1
  light mayonnaise: 2 tsp
  rapeseed oil: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the turkey thinly and rub with the oil and pepper. Fry with the bacon over a medium-high heat for 3 minutes a side until browned and cooked through.
  - Toast the bread. Spread half with the mashed avocado and the rest with the mayonnaise.
  - Stack lettuce, turkey, sliced tomato and bacon on the avocado and close.
  - Secure with cocktail sticks and cut into triangles. Serve any spare lettuce and tomato on the side.
illustration: { layout: sandwich, blended: [avocado] }
