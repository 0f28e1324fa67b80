title: Carrot halwa pots
mealType: snack
cuisine: Indian
prepMinutes: 45
servings: 4
ingredients:
  carrot: 5
  semi-skimmed milk: 300 ml
  dates: 40 g
  flaked almonds: 20 g
  ghee: 2 tsp
  ground cardamom: 0.5 tsp
steps:
  - Melt the ghee in a wide pan over a medium heat. Fry the almonds for 1 minute, until golden, and lift them out.
  - Grate the carrots, add to the pan and stir for 5 minutes, until they deepen in colour.
  - Add the milk and finely chopped dates. Simmer for 25–30 minutes, stirring often, until all the liquid is absorbed.
  - Stir in the cardamom, press into small pots and top with the almonds.
illustration: { layout: porridge, blended: [carrot, semi-skimmed milk] }
