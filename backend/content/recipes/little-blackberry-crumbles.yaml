title: Little blackberry crumbles
mealType: snack
cuisine: British
prepMinutes: 35
servings: 4
ingredients:
  blackberries: 280 g
  apple: 1
  porridge oats: 40 g
  ground almonds: 35 g
  butter: 15 g
  soft brown sugar: 1 tbsp
  ground cinnamon: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Core and coarsely grate the apple, toss with the blackberries and divide between ramekins.
  - Rub the butter into the oats, almonds, sugar and cinnamon until the mixture clumps, then scatter it over the fruit.
  - Bake for 22 minutes, until the tops are golden and purple juice bubbles at the edges. Stand for 5 minutes before eating.
illustration: { layout: gratin, blended: [porridge oats, ground almonds] }
