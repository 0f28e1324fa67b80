title: Leek-filled buckwheat galettes
mealType: lunch
cuisine: French
prepMinutes: 35
servings: 2
ingredients:
  buckwheat flour: 90 g
  leek: 3
  egg: 1
  reduced-fat Cheddar: 40 g
  half-fat crème fraîche: 20 g
  wholegrain mustard: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Whisk the flour, egg, salt and 200 ml water to a thin batter. Rest for 15 minutes.
  - Meanwhile, finely slice the leeks and cook, covered, in half the oil with a splash of water over a low heat for 12 minutes until silky. Stir in the crème fraîche, mustard and pepper.
  - Wipe a frying pan with oil and set over a medium-high heat. Swirl in a ladle of batter, cook for 2 minutes and flip.
  - Top with leeks and grated cheese and fold in the sides. Repeat with the rest.
illustration: { layout: pancakes, blended: [buckwheat flour, egg] }
