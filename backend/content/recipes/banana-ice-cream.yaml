title: Banana ice cream
mealType: snack
cuisine: Everyday
prepMinutes: 190
servings: 3
ingredients:
  banana: 2
  tahini: 24 g
  vanilla extract: 1 tsp
  ground cinnamon: 0.25 tsp
  raspberries: 60 g
steps:
  - Peel the bananas, slice into thin coins and freeze on a lined tray for 3 hours, until hard.
  - Blend in a food processor, scraping down often. After about 3 minutes the icy crumbs will turn soft and smooth.
  - Add the tahini, vanilla and cinnamon and blend briefly. Scoop into bowls and top with the raspberries.
illustration: { layout: yogurt_bowl, blended: [banana, tahini] }
