title: Blueberry frozen yogurt bark
mealType: snack
cuisine: American
prepMinutes: 190
servings: 4
ingredients:
  low-fat Greek yogurt: 350 g
  blueberries: 160 g
  flaked almonds: 20 g
  honey: 2 tsp
  vanilla extract: 1 tsp
steps:
  - Stir the honey and vanilla into the yogurt and spread it 1 cm thick on a lined tray.
  - Crush half the blueberries with a fork and swirl them through. Scatter with the whole berries and the almonds, pressing them in lightly.
  - Freeze for 3 hours, until solid, then break into shards. Keep in the freezer and eat straight from it.
illustration: { layout: bars, blended: [low-fat Greek yogurt] }
