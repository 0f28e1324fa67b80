title: Instant cherry sorbet
mealType: snack
cuisine: Everyday
prepMinutes: 8
servings: 2
ingredients:
  frozen cherries: 220 g
  frozen raspberries: 70 g
  lemon: 0.25
  vanilla extract: 0.5 tsp
steps:
  - Leave the cherries and raspberries out for 3 minutes to lose their hardest chill, and check the cherries for stones.
  - Pulse to fine crumbs in a food processor. Add the lemon juice and vanilla and blend, trickling in a spoonful or two of cold water, until smooth.
  - Scoop into chilled glasses and eat straight away.
illustration: { layout: yogurt_bowl, blended: [frozen cherries, frozen raspberries] }
