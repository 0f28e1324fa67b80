title: Cocoa and ricotta breakfast pots
mealType: breakfast
cuisine: Italian
prepMinutes: 75
servings: 2
ingredients:
  ricotta: 120 g
  0% Greek yogurt: 180 g
  porridge oats: 60 g
  cherries: 120 g
  cocoa powder: 4 tsp
  maple syrup: 2 tsp
  vanilla extract: 1 tsp
  ground cinnamon: 0.25 tsp
steps:
  - Toast the oats in a dry pan over a medium heat for 4 minutes. Stir in the cinnamon, three-quarters of the cocoa and 120 ml hot water and leave to cool.
  - Whisk the ricotta, yogurt, syrup and vanilla until smooth. Stone and halve the cherries.
  - Layer the oats, cherries and ricotta mixture in glasses, ending with ricotta.
  - Chill for 1 hour, then sift the remaining cocoa over the top.
illustration: { layout: yogurt_bowl, blended: [ricotta, 0% Greek yogurt] }
