title: Chicken Waldorf salad
mealType: lunch
cuisine: American
prepMinutes: 12
servings: 2
ingredients:
  cooked chicken breast: 180 g
  apple: 1.5
  celery stick: 4
  grapes: 80 g
  walnuts: 35 g
  Little Gem lettuce: 2
  low-fat Greek yogurt: 100 g
  light mayonnaise: 1 tbsp
  lemon: 0.5
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Toast the walnuts in a dry pan over a medium heat for 3 minutes, then chop roughly.
  - Mix the yogurt, mayonnaise, lemon juice, salt and pepper in a large bowl.
  - Dice the unpeeled apple and the chicken, slice the celery and halve the grapes. Fold into the dressing with half the walnuts.
  - Line bowls with the lettuce leaves, spoon in the salad and finish with the remaining nuts.
illustration: { layout: salad, blended: [low-fat Greek yogurt, light mayonnaise] }
