title: Buffalo chicken wrap
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  wholemeal tortilla: 2
  skinless chicken breast: 260 g
  carrot: 2
  celery stick: 2
  romaine lettuce: 120 g
  low-fat Greek yogurt: 80 g
  blue cheese: 15 g
  hot pepper sauce: 2 tsp
  paprika: 1 tsp
  garlic granules: 0.5 tsp
  rapeseed oil: 2 tsp
steps:
  - Cut the chicken into strips and toss with the paprika, garlic and oil. Fry over a medium-high heat for 6–7 minutes until cooked through, then coat in the hot sauce off the heat.
  - Mash the blue cheese into the yogurt. Shred the lettuce and cut the carrots and celery into thin sticks.
  - Warm the tortillas, spread with half the dressing and roll up around the chicken, lettuce and a few sticks.
  - Serve the remaining vegetables and dressing for dipping.
illustration: { layout: wrap, blended: [low-fat Greek yogurt, hot pepper sauce] }
