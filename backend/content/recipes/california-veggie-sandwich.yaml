title: California veggie sandwich
mealType: lunch
cuisine: American
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  avocado: 1
  hummus: 80 g
  carrot: 1
  cucumber: 0.3
  tomato: 1
  spinach: 30 g
  sunflower seeds: 15 g
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Grate the carrot and toss with half the lemon juice. Thinly slice the cucumber and tomato and blot them dry.
  - Mash the avocado with the pepper and remaining juice. Spread it on half the bread and press in the sunflower seeds.
  - Spread the other slices with hummus and stack with the spinach, tomato, cucumber and carrot.
  - Close, wrap snugly in baking paper and cut through the middle with a serrated knife.
illustration: { layout: sandwich, blended: [avocado, hummus] }
