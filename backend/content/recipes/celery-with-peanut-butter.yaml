title: Celery with peanut butter
mealType: snack
cuisine: American
prepMinutes: 5
servings: 2
ingredients:
  celery stick: 4
  peanut butter: 45 g
  raisins: 15 g
  ground cinnamon: 0.125 tsp
steps:
  - Trim the celery, peel away any tough strings and dry it well so the filling sticks. Cut into finger lengths.
  - Stir the cinnamon into the peanut butter and spread it along the hollows. Press a row of raisins into each piece.
illustration: { layout: snack_plate, blended: [] }
