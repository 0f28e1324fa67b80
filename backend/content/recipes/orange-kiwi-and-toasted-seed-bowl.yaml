title: Orange, kiwi and toasted seed bowl
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  orange: 2
  kiwi fruit: 2
  pumpkin seeds: 30 g
  sunflower seeds: 20 g
  gluten-free oats: 30 g
  chia seeds: 10 g
  fresh ginger: 3 g
  fresh mint: 3 g
steps:
  - Toast the oats, pumpkin seeds and sunflower seeds in a dry pan over a medium heat for 4 minutes, until golden. Tip out to cool.
  - Peel the oranges with a knife and slice them, catching the juice. Stir the chia seeds and finely grated ginger into it.
  - Peel and slice the kiwis and arrange in bowls with the oranges.
  - Spoon the gingery juice over and top with the toasted mixture and mint leaves.
illustration: { layout: salad, blended: [] }
