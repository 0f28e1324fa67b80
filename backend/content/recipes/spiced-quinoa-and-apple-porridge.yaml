title: Spiced quinoa and apple porridge
mealType: breakfast
cuisine: Peruvian
prepMinutes: 30
servings: 2
ingredients:
  quinoa: 90 g
  apple: 1
  light coconut milk: 100 ml
  pumpkin seeds: 30 g
  ground cinnamon: 1 tsp
  ground cloves: 0.125 tsp
  star anise: 1
steps:
  - Rinse the quinoa well in a sieve. Core the apple, grate half and dice the rest.
  - Put the quinoa, grated apple, cinnamon, cloves and star anise in a pan with 450 ml water. Cover and simmer for 18 minutes.
  - Stir in the coconut milk and diced apple and cook uncovered for 5 minutes, until thick and the grains have burst.
  - Remove the star anise and serve scattered with the pumpkin seeds.
illustration: { layout: porridge, blended: [quinoa, light coconut milk] }
