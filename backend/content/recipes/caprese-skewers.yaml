title: Caprese skewers
mealType: snack
cuisine: Italian
prepMinutes: 10
servings: 2
ingredients:
  cherry tomatoes: 200 g
  reduced-fat mozzarella: 50 g
  fresh basil: 8 g
  olive oil: 1 tsp
  balsamic vinegar: 2 tsp
  dried oregano: 0.25 tsp
  black pepper: 0.125 tsp
steps:
  - Pat the mozzarella dry, cut it into small cubes and roll them in the oil, oregano and pepper.
  - Thread onto cocktail sticks with a folded basil leaf and a tomato on either side. Drizzle with the vinegar just before eating.
illustration: { layout: skewers, blended: [] }
