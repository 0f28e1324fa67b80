title: Choucroute de la mer
mealType: dinner
cuisine: French
prepMinutes: 45
servings: 4
ingredients:
  salmon fillet: 320 g
  cod fillet: 280 g
  white cabbage: 500 g
  sauerkraut: 200 g
  new potatoes: 550 g
  onion: 1
  dry white wine: 200 ml
  half-fat crème fraîche: 70 g
  caraway seeds: 1 tsp
  bay leaf: 2
  rapeseed oil: 2 tsp
steps:
  - Soften the sliced onion in the oil in a wide pan over a medium heat. Add the finely shredded cabbage, rinsed sauerkraut, caraway, bay, half the wine and 150 ml water. Cover and simmer for 22 minutes.
  - Meanwhile, boil the potatoes for 18 minutes.
  - Cut the fish into large pieces, lay on the cabbage, cover and steam for 8 minutes until it flakes.
  - Boil the remaining wine until reduced by half and whisk in the crème fraîche. Spoon over the fish and serve with the potatoes, leaving the bay behind.
illustration: { layout: plate, blended: [] }
