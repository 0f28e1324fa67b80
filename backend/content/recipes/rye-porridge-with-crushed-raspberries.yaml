title: Rye porridge with crushed raspberries
mealType: breakfast
cuisine: Finnish
prepMinutes: 20
servings: 2
ingredients:
  rye flour: 90 g
  frozen raspberries: 160 g
  semi-skimmed milk: 200 ml
  skyr: 120 g
  sunflower seeds: 25 g
  honey: 1 tsp
  ground cardamom: 0.25 tsp
steps:
  - Whisk the rye flour and cardamom into the milk and 350 ml cold water in a saucepan until there are no lumps.
  - Bring to the boil, whisking, then cook over a very low heat for 12 minutes, stirring often, until thick and glossy.
  - Warm the raspberries with the honey for 3 minutes and crush lightly.
  - Spoon the porridge into bowls and top with the berries, skyr and sunflower seeds.
illustration: { layout: porridge, blended: [rye flour, semi-skimmed milk] }
