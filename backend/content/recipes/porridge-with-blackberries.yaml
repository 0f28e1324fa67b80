title: Porridge with blackberries
mealType: breakfast
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  porridge oats: 80 g
  semi-skimmed milk: 300 ml
  blackberries: 160 g
  pumpkin seeds: 25 g
  ground cinnamon: 0.25 tsp
steps:
  - Toast the pumpkin seeds in a dry saucepan over a medium heat for 2 minutes, until they start to pop, then tip them out.
  - Add the oats, milk, cinnamon and 200 ml water to the pan. Simmer for 5 minutes, stirring often, until thick and smooth.
  - Crush half the blackberries with a fork and ripple them through the porridge.
  - Spoon into bowls and top with the whole berries and the seeds.
illustration: { layout: porridge, blended: [porridge oats, semi-skimmed milk] }
