title: Pecan granola with yogurt
mealType: breakfast
cuisine: American
prepMinutes: 50
servings: 6
ingredients:
  porridge oats: 180 g
  pecans: 90 g
  ground flaxseed: 30 g
  maple syrup: 2 tbsp
  rapeseed oil: 1 tbsp
  ground cinnamon: 2 tsp
  0% Greek yogurt: 750 g
  blueberries: 300 g
steps:
  - Heat the oven to 160 °C (140 °C fan). Stir the flaxseed, syrup, oil and cinnamon with 4 tbsp warm water and leave for 3 minutes.
  - Mix in the oats and roughly chopped pecans, squeezing to form clumps. Spread on a lined tray.
  - Bake for 30 minutes, turning once, until golden. Leave to cool and crisp.
  - Serve over the yogurt with the blueberries. Spare granola keeps for two weeks in an airtight jar.
illustration: { layout: yogurt_bowl, blended: [0% Greek yogurt] }
