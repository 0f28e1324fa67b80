title: Bircher muesli
mealType: breakfast
cuisine: Swiss
prepMinutes: 490
servings: 2
ingredients:
  porridge oats: 60 g
  apple: 1
  low-fat natural yogurt: 200 g
  semi-skimmed milk: 120 ml
  hazelnuts: 30 g
  raspberries: 80 g
  lemon: 0.5
steps:
  - Stir the oats into the milk, cover and leave in the fridge for 8 hours.
  - In the morning, coarsely grate the apple, skin and all, and toss it straight away with the lemon juice so that it stays pale.
  - Roughly chop the hazelnuts. Fold half of them into the oats with the apple and yogurt.
  - Divide between bowls and finish with the raspberries and remaining nuts.
illustration: { layout: porridge, blended: [porridge oats, low-fat natural yogurt, semi-skimmed milk] }
