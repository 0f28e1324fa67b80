title: Gai yang with green bean salad
mealType: dinner
cuisine: Thai
prepMinutes: 60
servings: 2
ingredients:
  skinless boneless chicken thighs: 320 g
  green beans: 250 g
  cherry tomatoes: 150 g
  carrot: 1
  lemongrass stalk: 1
  garlic clove: 4
  fresh coriander: 20 g
  black pepper: 1 tsp
  fish sauce: 1.5 tsp
  red chilli: 1
  lime: 1
  rapeseed oil: 2 tsp
  brown basmati rice: 70 g
steps:
  - Pound the chopped lemongrass, garlic, coriander stalks and pepper with the oil and half the fish sauce. Rub into the chicken and chill for 30 minutes.
  - Boil the rice for 25 minutes and drain. Meanwhile, griddle the chicken over a medium-high heat for 6–7 minutes a side until charred and cooked through.
  - Boil the beans for 3 minutes and cool. Bruise them in a bowl with the sliced chilli and halved tomatoes, then toss with the shredded carrot, coriander leaves, lime juice and remaining fish sauce.
  - Slice the chicken and serve with the salad and rice.
illustration: { layout: plate, blended: [] }
