title: Ricotta and fig toast
mealType: breakfast
cuisine: Italian
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 3
  ricotta: 140 g
  fig: 3
  pistachios: 20 g
  balsamic vinegar: 1 tsp
  fresh thyme: 1 g
  black pepper: 0.125 tsp
steps:
  - Beat the ricotta with the pepper and thyme leaves until smooth and fluffy.
  - Quarter the figs and sear, cut side down, in a hot non-stick pan for 2 minutes. Take off the heat and sprinkle with the vinegar.
  - Toast the bread, cut it in half and spread thickly with the ricotta.
  - Press the warm figs on top and scatter with the chopped pistachios.
illustration: { layout: toast, blended: [ricotta] }
