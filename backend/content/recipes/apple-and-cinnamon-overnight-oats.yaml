title: Apple and cinnamon overnight oats
mealType: breakfast
cuisine: Everyday
prepMinutes: 490
servings: 2
ingredients:
  porridge oats: 70 g
  apple: 1
  low-fat Greek yogurt: 150 g
  semi-skimmed milk: 200 ml
  chia seeds: 15 g
  walnuts: 20 g
  ground cinnamon: 1 tsp
steps:
  - Core the apple and cut it into small dice. Simmer with half the cinnamon and 3 tbsp water in a covered pan for 5 minutes, until just tender. Leave to cool.
  - Stir the oats, chia seeds, yogurt, milk and remaining cinnamon together.
  - Layer the oats and apple in jars, cover and chill for 8 hours.
  - Break the walnuts over the top just before eating.
illustration: { layout: porridge, blended: [porridge oats, semi-skimmed milk, low-fat Greek yogurt] }
