title: Tom kha gai
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 240 g
  light coconut milk: 170 ml
  oyster mushrooms: 180 g
  green beans: 180 g
  brown rice noodles: 60 g
  lemongrass stalk: 2
  fresh ginger: 25 g
  makrut lime leaf: 4
  red chilli: 1
  fish sauce: 2 tsp
  lime: 1
  fresh coriander: 10 g
steps:
  - Simmer the bruised lemongrass, sliced ginger, split chilli and torn lime leaves in 650 ml boiling water for 5 minutes.
  - Thinly slice the chicken, halve the beans and tear the mushrooms. Add with the noodles and simmer gently for 6 minutes, until the chicken is cooked through.
  - Pour in the coconut milk and warm without boiling. Remove the lemongrass and ginger, season with the fish sauce and lime juice and scatter with the coriander.
illustration: { layout: soup, blended: [light coconut milk] }
