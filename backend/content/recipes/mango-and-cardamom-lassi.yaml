title: Mango and cardamom lassi
mealType: breakfast
cuisine: Indian
prepMinutes: 10
servings: 2
ingredients:
  mango: 1
  low-fat Greek yogurt: 300 g
  semi-skimmed milk: 150 ml
  pistachios: 25 g
  ground flaxseed: 15 g
  cardamom pod: 4
steps:
  - Crack the cardamom pods, discard the husks and pound the seeds to a powder.
  - Peel the mango and cut the flesh from the stone.
  - Blend the mango, yogurt, milk, flaxseed and cardamom with half the pistachios and 100 ml iced water for a minute, until frothy.
  - Pour into glasses. Chop the remaining pistachios finely and sprinkle them over the top.
illustration: { layout: smoothie, blended: [mango, low-fat Greek yogurt, semi-skimmed milk, ground flaxseed] }
