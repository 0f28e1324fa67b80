title: Chicken Caesar salad
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 260 g
  romaine lettuce: 350 g
  slice of wholemeal bread: 2
  Parmesan: 20 g
  low-fat Greek yogurt: 80 g
  anchovy fillet: 2
  garlic clove: 1
  lemon: 0.5
  Dijon mustard: 1 tsp
  olive oil: 4 tsp
steps:
  - Cube the bread and fry in half the oil over a medium heat for 4 minutes until crunchy. Tip out.
  - Slice the chicken into thin escalopes and fry in the remaining oil for 4 minutes a side until cooked through.
  - Pound the anchovies and garlic to a paste. Stir in the yogurt, mustard, lemon juice and half the Parmesan, finely grated.
  - Toss the torn lettuce in the dressing and top with the sliced chicken, croutons and remaining Parmesan, shaved.
illustration: { layout: salad, blended: [low-fat Greek yogurt, anchovy fillet] }
