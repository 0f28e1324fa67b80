title: White chicken chilli
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 240 g
  tinned cannellini beans (drained): 260 g
  frozen sweetcorn: 100 g
  green pepper: 1
  spring onion: 4
  jalapeño: 2
  reduced-salt chicken stock: 150 ml
  ground cumin: 2 tsp
  dried oregano: 1 tsp
  lime: 1
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
steps:
  - Cut the chicken and pepper into small dice and fry in the oil over a medium-high heat for 4 minutes.
  - Add the sliced spring onions and jalapeños, cumin and oregano and stir for a minute.
  - Mash half the beans and add with the whole ones, the sweetcorn, stock and 200 ml water. Simmer for 8 minutes until thick and the chicken is cooked through.
  - Squeeze in the lime and top with the chopped coriander.
illustration: { layout: stew, blended: [tinned cannellini beans (drained)] }
