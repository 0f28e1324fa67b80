title: Chicken salpicão
mealType: lunch
cuisine: Brazilian
prepMinutes: 15
servings: 2
ingredients:
  cooked chicken breast: 190 g
  carrot: 3
  apple: 1
  frozen peas: 120 g
  frozen sweetcorn: 80 g
  raisins: 15 g
  green olives: 20 g
  spring onion: 2
  low-fat Greek yogurt: 90 g
  light mayonnaise: 5 tsp
  lime: 1
steps:
  - Boil the peas and sweetcorn for 3 minutes, then cool under the tap and drain.
  - Shred the chicken finely with two forks. Coarsely grate the carrots, cut the apple into matchsticks and toss both with the lime juice.
  - Mix everything with the yogurt, mayonnaise, raisins and sliced olives until lightly coated.
  - Pile into bowls, sprinkle with the sliced spring onions and serve cold.
illustration: { layout: salad, blended: [low-fat Greek yogurt, light mayonnaise] }
