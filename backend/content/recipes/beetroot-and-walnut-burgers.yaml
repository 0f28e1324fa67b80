title: Beetroot and walnut burgers
mealType: dinner
cuisine: Everyday
prepMinutes: 45
servings: 4
ingredients:
  beetroot: 350 g
  tinned black beans (drained): 400 g
  walnuts: 80 g
  gluten-free oats: 80 g
  red onion: 1
  egg: 1
  low-fat Greek yogurt: 160 g
  rocket: 100 g
  horseradish sauce: 4 tsp
  ground cumin: 2 tsp
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Peel and grate the beetroot and onion and squeeze out the juice.
  - Pulse the walnuts and oats to crumbs. Add the beans, egg, cumin and salt, pulse to a coarse paste and mix with the vegetables.
  - Shape into burgers, brush with the oil and bake on a lined tray for 28 minutes, turning once, until firm and crusty.
  - Stir the horseradish into the yogurt and serve with the burgers on the rocket.
illustration: { layout: patties, blended: [beetroot, tinned black beans (drained), walnuts] }
