title: Rosemary roasted almonds
mealType: snack
cuisine: Everyday
prepMinutes: 20
servings: 6
ingredients:
  almonds: 180 g
  fresh rosemary: 5 g
  olive oil: 1.5 tsp
  cayenne pepper: 0.125 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Chop the rosemary leaves very finely and dissolve the salt in a teaspoon of hot water.
  - Toss the almonds with the salty water, then with the oil, rosemary and cayenne.
  - Roast on a tray for 10 minutes, shaking once, until pale brown inside when you cut one open. Cool for 5 minutes so they turn crunchy.
illustration: { layout: nibbles, blended: [] }
