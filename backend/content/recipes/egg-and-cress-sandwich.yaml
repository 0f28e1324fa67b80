title: Egg and cress sandwich
mealType: lunch
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  egg: 4
  watercress: 50 g
  low-fat Greek yogurt: 40 g
  light mayonnaise: 1 tbsp
  Dijon mustard: 1 tsp
  fresh chives: 5 g
  black pepper: 0.25 tsp
  carrot: 2
  cherry tomatoes: 150 g
steps:
  - Lower the eggs into boiling water and cook for 9 minutes. Cool under the cold tap and peel.
  - Crush them with a fork, keeping some chunks, and mix with the yogurt, mayonnaise, mustard, pepper and snipped chives.
  - Spread thickly over half the bread, pile on the roughly chopped watercress and close.
  - Cut into triangles and serve with the tomatoes and the carrots, cut into sticks.
illustration: { layout: sandwich, blended: [low-fat Greek yogurt, light mayonnaise] }
