title: Rhubarb and ginger fool
mealType: snack
cuisine: British
prepMinutes: 50
servings: 4
ingredients:
  rhubarb: 300 g
  low-fat Greek yogurt: 340 g
  dates: 45 g
  fresh ginger: 10 g
  honey: 2 tsp
  vanilla extract: 1 tsp
steps:
  - Cut the rhubarb into short lengths and finely chop the dates. Put in a pan with the grated ginger and a splash of water.
  - Cover and cook over a low heat for 10 minutes, then uncover and stir for 3 minutes, until thick. Spread on a plate and chill for 30 minutes.
  - Beat the yogurt with the honey and vanilla. Ripple most of the rhubarb through, spoon into glasses and top with the rest.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt, rhubarb] }
