title: Mushroom stroganoff
mealType: dinner
cuisine: Russian
prepMinutes: 20
servings: 2
ingredients:
  chestnut mushrooms: 450 g
  buckwheat: 100 g
  onion: 1
  spinach: 100 g
  reduced-fat soured cream: 100 g
  garlic clove: 2
  paprika: 2 tsp
  Dijon mustard: 2 tsp
  fresh dill: 8 g
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Simmer the buckwheat in plenty of water for 12 minutes, then drain.
  - Meanwhile, slice the mushrooms thickly and the onion thinly. Fry in the oil in a wide pan over a high heat for 9 minutes until well browned.
  - Add the crushed garlic, paprika and salt, then the spinach and 100 ml water, and stir until wilted.
  - Lower the heat, add the soured cream and mustard and warm without boiling. Spoon over the buckwheat and sprinkle with the chopped dill.
illustration: { layout: stew, blended: [reduced-fat soured cream] }
