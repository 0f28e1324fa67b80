title: Drop scones with raspberries
mealType: breakfast
cuisine: Scottish
prepMinutes: 20
servings: 2
ingredients:
  wholemeal flour: 90 g
  egg: 1
  semi-skimmed milk: 110 ml
  raspberries: 150 g
  low-fat Greek yogurt: 120 g
  baking powder: 1 tsp
  rapeseed oil: 2 tsp
  honey: 1 tsp
steps:
  - Mix the flour and baking powder, then beat in the egg, honey and milk to make a batter that drops slowly from the spoon.
  - Wipe a heavy pan with some of the oil and set over a medium heat. Cook dessertspoonfuls for 2 minutes, until bubbles burst, then flip for 1 minute.
  - Keep warm in a tea towel while you cook the rest, oiling between batches.
  - Serve with the yogurt and lightly crushed raspberries.
illustration: { layout: pancakes, blended: [wholemeal flour, egg, semi-skimmed milk] }
