title: Orange and almond cake
mealType: snack
cuisine: Spanish
prepMinutes: 130
servings: 12
ingredients:
  ground almonds: 220 g
  orange: 2
  egg: 4
  dates: 100 g
  honey: 2 tbsp
  baking powder: 1 tsp
  flaked almonds: 20 g
steps:
  - Simmer the whole oranges in water for 1 hour, until very soft. Drain, cut open and remove the pips.
  - Heat the oven to 180 °C (160 °C fan) and line a 20 cm tin. Blend the oranges, peel and all, with the dates.
  - Whisk the eggs and honey until foamy, then fold in the purée, ground almonds and baking powder. Pour into the tin and top with the flaked almonds.
  - Bake for 40–45 minutes, until a skewer comes out clean. Cool in the tin.
illustration: { layout: bars, blended: [ground almonds, orange, egg] }
