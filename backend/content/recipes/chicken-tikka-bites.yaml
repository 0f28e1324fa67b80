title: Chicken tikka bites
mealType: snack
cuisine: Indian
prepMinutes: 50
servings: 4
ingredients:
  skinless chicken breast: 320 g
  low-fat Greek yogurt: 80 g
  red onion: 1
  fresh ginger: 10 g
  garlic clove: 2
  garam masala: 2 tsp
  paprika: 2 tsp
  ground turmeric: 0.25 tsp
  rapeseed oil: 2 tsp
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Grate the ginger and garlic into the yogurt and add the spices, oil and salt. Cut the chicken into 3 cm pieces, coat well and chill for 30 minutes.
  - Heat the grill to high. Cut the onion into petals and thread onto metal skewers with the chicken.
  - Grill for 10–12 minutes, turning once, until charred in spots and no pink remains. Squeeze over the lemon.
illustration: { layout: skewers, blended: [] }
