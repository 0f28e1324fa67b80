title: Chaas with mint and cumin
mealType: snack
cuisine: Indian
prepMinutes: 6
servings: 2
ingredients:
  low-fat natural yogurt: 280 g
  cucumber: 0.25
  fresh mint: 6 g
  fresh ginger: 5 g
  cumin seeds: 1 tsp
  salt: 0.125 tsp
steps:
  - Toast the cumin in a dry pan over a medium heat for 1 minute, until it smells smoky, then crush finely.
  - Chop the cucumber and ginger and blend with the yogurt, mint leaves, salt, most of the cumin and 250 ml ice-cold water until frothy.
  - Pour into tall glasses and sprinkle with the remaining cumin.
illustration: { layout: smoothie, blended: [low-fat natural yogurt, cucumber, fresh mint] }
