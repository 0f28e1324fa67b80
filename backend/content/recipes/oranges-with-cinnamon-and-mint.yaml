title: Oranges with cinnamon and mint
mealType: snack
cuisine: Moroccan
prepMinutes: 10
servings: 2
ingredients:
  orange: 2
  pomegranate seeds: 40 g
  sesame seeds: 6 g
  ground cinnamon: 0.25 tsp
  fresh mint: 3 g
steps:
  - Toast the sesame seeds in a dry pan over a medium heat for 2 minutes, until golden.
  - Cut the peel and pith from the oranges and slice them into thin rounds. Overlap on a plate and pour over any juice from the board.
  - Dust with the cinnamon and scatter with the pomegranate seeds, sesame and small mint leaves.
illustration: { layout: snack_plate, blended: [] }
