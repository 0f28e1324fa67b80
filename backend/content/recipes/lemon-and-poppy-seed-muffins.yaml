title: Lemon and poppy seed muffins
mealType: snack
cuisine: British
prepMinutes: 35
servings: 10
ingredients:
  wholemeal flour: 120 g
  ground almonds: 100 g
  low-fat natural yogurt: 150 g
  egg: 2
  apple: 1
  lemon: 2
  poppy seeds: 20 g
  honey: 2 tbsp
  rapeseed oil: 2 tbsp
  baking powder: 2 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan) and line a muffin tin with a case for each serving.
  - Peel and finely grate the apple. Whisk with the eggs, yogurt, honey, oil, all the lemon zest and half the juice.
  - Fold in the flour, almonds, poppy seeds and baking powder until only just combined, then fill the cases.
  - Bake for 20 minutes, until springy and a skewer comes out clean. Cool on a rack.
illustration:
  { layout: muffins, blended: [wholemeal flour, ground almonds, egg, low-fat natural yogurt] }
