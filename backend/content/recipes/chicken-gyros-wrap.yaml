title: Chicken gyros wrap
mealType: lunch
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  wholemeal tortilla: 2
  skinless boneless chicken thighs: 260 g
  low-fat Greek yogurt: 100 g
  cucumber: 0.5
  tomato: 2
  red onion: 0.5
  Little Gem lettuce: 1
  garlic clove: 2
  lemon: 0.5
  dried oregano: 2 tsp
  paprika: 1 tsp
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Slice the chicken thinly and mix with the oil, oregano, paprika, salt, lemon juice and half the grated garlic.
  - Fry over a high heat for 8 minutes, stirring only occasionally, until crisp-edged and cooked through.
  - Meanwhile, grate the cucumber, squeeze it dry and stir into the yogurt with the remaining garlic.
  - Warm the tortillas and spread with this tzatziki. Add the chicken, sliced tomatoes, onion and lettuce and roll into cones.
illustration: { layout: wrap, blended: [low-fat Greek yogurt] }
