title: Walnut banana bread with ricotta
mealType: breakfast
cuisine: American
prepMinutes: 85
servings: 8
ingredients:
  wholemeal flour: 220 g
  banana: 3
  egg: 3
  walnuts: 80 g
  low-fat natural yogurt: 100 g
  rapeseed oil: 2 tbsp
  baking powder: 2.5 tsp
  ground cinnamon: 2 tsp
  ricotta: 320 g
  strawberries: 400 g
steps:
  - Heat the oven to 180 °C (160 °C fan) and line a loaf tin.
  - Mash the bananas, the riper the better, and beat in the eggs, yogurt and oil. Fold in the flour, baking powder, cinnamon and chopped walnuts.
  - Scrape into the tin and bake for 50 minutes, until a skewer comes out clean. Cool for 20 minutes.
  - Cut into thick slices, toast if you like, and top with the ricotta and sliced strawberries.
illustration: { layout: toast, blended: [ricotta] }
