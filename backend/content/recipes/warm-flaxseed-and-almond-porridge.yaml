title: Warm flaxseed and almond porridge
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  ground flaxseed: 50 g
  ground almonds: 35 g
  unsweetened almond milk: 350 ml
  banana: 1
  blueberries: 100 g
  ground cinnamon: 0.5 tsp
  vanilla extract: 0.5 tsp
steps:
  - Mash the banana in a small saucepan, then stir in the flaxseed, ground almonds, cinnamon and almond milk.
  - Cook over a medium-low heat for 4 minutes, stirring all the time, until it thickens and just begins to bubble.
  - Take off the heat, add the vanilla and leave for a minute, as it will thicken further.
  - Spoon into bowls and top with the blueberries.
illustration: { layout: porridge, blended: [ground flaxseed, ground almonds, unsweetened almond milk, banana] }
