title: Melon with Serrano ham
mealType: snack
cuisine: Spanish
prepMinutes: 5
servings: 2
ingredients:
  melon: 320 g
  Serrano ham: 20 g
  rocket: 20 g
  olive oil: 1 tsp
  fresh mint: 2 g
  black pepper: 0.125 tsp
steps:
  - Cut the seeded, peeled melon into slim wedges. Tear the ham lengthways into ribbons and wind one around each wedge.
  - Arrange on the rocket, drizzle with the oil and finish with the torn mint and pepper. It tastes best at room temperature.
illustration: { layout: snack_plate, blended: [] }
