title: Pears poached in red wine
mealType: snack
cuisine: French
prepMinutes: 50
servings: 4
ingredients:
  pear: 2
  red wine: 200 ml
  blackberries: 120 g
  orange: 0.5
  star anise: 1
  ground cinnamon: 0.5 tsp
  vanilla extract: 1 tsp
steps:
  - Put the wine, spices, vanilla and 200 ml water in a snug pan. Add the pared zest and juice of the orange and bring to a simmer.
  - Peel, halve and core the pears. Poach gently under a disc of baking paper for 25 minutes, turning once, until tender.
  - Lift them out and boil the liquid for 8 minutes, until reduced to a few spoonfuls. Remove the zest and star anise, add the blackberries for 1 minute and pour over.
illustration: { layout: snack_plate, blended: [] }
