title: Chicken satay with cucumber salad
mealType: dinner
cuisine: Malaysian
prepMinutes: 45
servings: 2
ingredients:
  skinless chicken breast: 280 g
  peanut butter: 40 g
  cucumber: 1
  red onion: 0.5
  lemongrass stalk: 1
  garlic clove: 2
  curry powder: 1 tbsp
  reduced-salt soy sauce: 4 tsp
  tamarind paste: 1 tsp
  chilli flakes: 0.5 tsp
  rice vinegar: 1 tbsp
  rapeseed oil: 1 tsp
  bulgur wheat: 60 g
steps:
  - Finely grate the lemongrass and garlic and mix with the curry powder, oil and half the soy sauce. Cut the chicken into strips, coat and chill for 20 minutes.
  - Boil the bulgur for 10 minutes and drain. Cut the cucumber into chunks and toss with the sliced onion and vinegar.
  - Warm the peanut butter with the tamarind, chilli flakes, remaining soy sauce and 80 ml water, whisking until smooth.
  - Thread the chicken onto metal skewers and grill on high for 8–10 minutes, turning, until charred and cooked through. Serve with the sauce, salad and bulgur.
illustration: { layout: skewers, blended: [] }
