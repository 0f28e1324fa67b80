title: Prawn ojja
mealType: dinner
cuisine: Tunisian
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 200 g
  egg: 2
  tinned chopped tomatoes: 400 g
  green pepper: 2
  wholemeal pitta: 1
  garlic clove: 3
  harissa paste: 2 tsp
  caraway seeds: 1 tsp
  ground coriander: 1 tsp
  olive oil: 5 tsp
steps:
  - Dice the peppers and fry in the oil over a medium-high heat for 4 minutes. Add the crushed garlic and caraway, the coriander and harissa.
  - Pour in the tomatoes and bubble for 6 minutes until thick.
  - Stir in the prawns, then crack in the eggs and drag a fork through the whites. Cover and cook over a medium heat for 4 minutes until the eggs are set and the prawns pink.
  - Serve from the pan with strips of toasted pitta.
illustration: { layout: skillet_eggs, blended: [tinned chopped tomatoes] }
