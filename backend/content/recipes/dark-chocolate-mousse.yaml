title: Dark chocolate mousse
mealType: snack
cuisine: French
prepMinutes: 75
servings: 4
ingredients:
  silken tofu: 300 g
  dark chocolate (70%): 38 g
  dates: 45 g
  cocoa powder: 4 tsp
  vanilla extract: 1 tsp
  raspberries: 80 g
steps:
  - Soak the dates in boiling water for 10 minutes. Meanwhile, melt the chocolate in a bowl over barely simmering water.
  - Drain the dates and tofu and blend with the cocoa and vanilla for 2 minutes, until completely smooth. With the motor running, pour in the chocolate.
  - Spoon into small glasses and chill for 1 hour, until set. Top with the raspberries.
illustration: { layout: yogurt_bowl, blended: [silken tofu, dark chocolate (70%), cocoa powder] }
