title: Smoked mackerel and beetroot salad
mealType: lunch
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  smoked mackerel: 100 g
  cooked beetroot: 200 g
  apple: 1
  tinned green lentils (drained): 150 g
  watercress: 60 g
  walnuts: 20 g
  low-fat natural yogurt: 60 g
  horseradish sauce: 2 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Stir the yogurt with the horseradish, pepper and half the lemon juice.
  - Core the apple, cut it into matchsticks and toss with the remaining juice and the well-rinsed lentils.
  - Spread the watercress over plates and add the lentils and the beetroot, cut into wedges.
  - Skin the mackerel and break it over in large flakes, checking for bones. Spoon on the dressing and crumble over the walnuts.
illustration: { layout: salad, blended: [low-fat natural yogurt, horseradish sauce] }
