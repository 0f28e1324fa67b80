title: Green goddess chopped salad
mealType: lunch
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  white cabbage: 250 g
  frozen edamame beans: 200 g
  cucumber: 0.5
  avocado: 1
  spring onion: 3
  low-fat Greek yogurt: 100 g
  fresh basil: 20 g
  fresh tarragon: 5 g
  lemon: 1
  garlic clove: 1
  pumpkin seeds: 20 g
  salt: 0.25 tsp
steps:
  - Boil the edamame for 4 minutes, then cool under the tap.
  - Blend the yogurt, herbs, garlic, lemon juice, salt and half the avocado with 3 tbsp water until bright green and pourable.
  - Chop the cabbage, cucumber, spring onions and remaining avocado into pieces no bigger than the beans.
  - Stir everything together until well coated, scatter with the pumpkin seeds and eat with a spoon.
illustration: { layout: salad, blended: [low-fat Greek yogurt, fresh basil] }
