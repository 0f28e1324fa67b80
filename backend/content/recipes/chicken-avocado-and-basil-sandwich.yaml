title: Chicken, avocado and basil sandwich
mealType: lunch
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  cooked chicken breast: 150 g
  avocado: 1
  tomato: 1
  fresh basil: 15 g
  low-fat Greek yogurt: 30 g
  lemon: 0.5
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Mash half the avocado with the yogurt, lemon juice, salt and pepper. Shred half the basil and stir it in.
  - Pull the chicken into bite-sized pieces and fold through until coated.
  - Slice the tomato and remaining avocado and lay them on half the bread. Add the chicken and the whole basil leaves.
  - Close, press lightly and cut in half.
illustration: { layout: sandwich, blended: [avocado, low-fat Greek yogurt] }
