title: Baked ricotta with figs
mealType: snack
cuisine: Italian
prepMinutes: 40
servings: 4
ingredients:
  ricotta: 180 g
  quark: 100 g
  fig: 4
  egg: 1
  honey: 2 tsp
  vanilla extract: 1 tsp
  rapeseed oil: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and brush ramekins with the oil.
  - Beat the ricotta, quark, egg, vanilla and half the honey until smooth and divide between the ramekins.
  - Quarter the figs and press them in, cut side up. Bake for 22–25 minutes, until puffed and just firm.
  - Cool for 5 minutes and trickle over the remaining honey.
illustration: { layout: gratin, blended: [ricotta, quark, egg] }
