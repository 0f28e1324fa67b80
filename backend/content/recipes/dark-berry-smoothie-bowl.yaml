title: Dark berry smoothie bowl
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  frozen mixed berries: 300 g
  banana: 1
  light coconut milk: 100 ml
  hemp seeds: 30 g
  buckwheat: 20 g
  pumpkin seeds: 15 g
  blueberries: 50 g
steps:
  - Toast the buckwheat and pumpkin seeds in a dry pan over a medium heat for 4 minutes, until golden and crunchy. Tip on to a plate to cool.
  - Blend the frozen berries, banana, coconut milk and hemp seeds, stopping to scrape down, until as thick as a soft sorbet. Add water only by the spoonful.
  - Spread into cold bowls and top with the blueberries and the toasted mixture.
illustration: { layout: yogurt_bowl, blended: [frozen mixed berries, banana, light coconut milk] }
