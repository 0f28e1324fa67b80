title: Chicken tinga tostadas
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  corn tortilla: 4
  cooked chicken breast: 180 g
  tinned chopped tomatoes: 250 g
  onion: 1
  avocado: 0.5
  Little Gem lettuce: 1
  garlic clove: 2
  chipotle paste: 1 tbsp
  dried oregano: 1 tsp
  reduced-fat soured cream: 30 g
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Brush the tortillas with half the oil and bake for 8 minutes, turning once, until crisp.
  - Meanwhile, fry the sliced onion in the remaining oil over a medium heat for 5 minutes. Add the crushed garlic, chipotle, oregano, salt and tomatoes and simmer for 5 minutes.
  - Shred in the chicken and cook for 3 minutes until piping hot and thick.
  - Top the tostadas with shredded lettuce, the chicken, sliced avocado and soured cream.
illustration: { layout: tacos, blended: [tinned chopped tomatoes, chipotle paste] }
