title: Coronation chicken salad
mealType: lunch
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  cooked chicken breast: 180 g
  tinned chickpeas (drained): 140 g
  Little Gem lettuce: 2
  celery stick: 2
  dried apricots: 30 g
  flaked almonds: 20 g
  low-fat Greek yogurt: 120 g
  light mayonnaise: 1 tbsp
  curry powder: 2 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Toast the almonds in a dry pan over a medium heat for 2 minutes and tip out. Warm the curry powder in the pan for 30 seconds until fragrant.
  - Stir the curry powder into the yogurt with the mayonnaise, lemon juice and salt.
  - Tear in the chicken and add the rinsed chickpeas, sliced celery and finely chopped apricots.
  - Spoon over the lettuce leaves and scatter with the almonds.
illustration: { layout: salad, blended: [low-fat Greek yogurt, light mayonnaise, curry powder] }
