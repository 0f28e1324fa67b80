title: Cannoli cream with pistachios
mealType: snack
cuisine: Italian
prepMinutes: 10
servings: 4
ingredients:
  ricotta: 135 g
  quark: 200 g
  orange: 1
  pistachios: 25 g
  dark chocolate (70%): 12 g
  honey: 2 tsp
  ground cinnamon: 0.25 tsp
  vanilla extract: 0.5 tsp
steps:
  - Finely grate half the orange zest. Whisk it with the ricotta, quark, honey, vanilla and cinnamon for 2 minutes, until light and smooth.
  - Finely chop the chocolate and pistachios and fold in half of each.
  - Peel the orange and cut into small pieces. Divide between glasses, spoon the ricotta mixture over and top with the remaining chocolate and pistachios.
illustration: { layout: yogurt_bowl, blended: [ricotta, quark] }
