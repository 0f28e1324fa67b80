title: Jerk chicken with rice and peas
mealType: dinner
cuisine: Jamaican
prepMinutes: 75
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  brown basmati rice: 65 g
  tinned kidney beans (drained): 160 g
  light coconut milk: 70 ml
  white cabbage: 200 g
  spring onion: 4
  Scotch bonnet chilli: 0.5
  garlic clove: 3
  fresh thyme: 5 g
  ground allspice: 2 tsp
  lime: 1
  rapeseed oil: 1 tsp
  salt: 0.25 tsp
steps:
  - Blend the spring onions, chilli, garlic, allspice, oil, salt and half each of the thyme leaves and lime juice. Slash the chicken, coat and chill for 30 minutes.
  - Simmer the rice, beans and remaining thyme in the coconut milk and 150 ml water, tightly covered, for 30 minutes until tender and dry.
  - Meanwhile, grill the chicken on high for 7–8 minutes a side until blackened at the edges and cooked through.
  - Shred the cabbage finely, scrunch with the remaining lime juice and serve with the chicken and rice.
illustration: { layout: plate, blended: [] }
