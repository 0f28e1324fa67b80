title: Balsamic strawberries with basil
mealType: snack
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  strawberries: 400 g
  balsamic vinegar: 1 tbsp
  maple syrup: 1 tsp
  fresh basil: 4 g
  black pepper: 0.125 tsp
steps:
  - Hull the strawberries and halve them, or quarter any large ones. Toss gently with the vinegar and syrup.
  - Leave at room temperature for 15 minutes, turning once, until they sit in a glossy juice.
  - Spoon into bowls, tear over the basil and finish with the pepper.
illustration: { layout: salad, blended: [] }
