title: Penne with pesto trapanese
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat penne: 120 g
  cherry tomatoes: 300 g
  almonds: 45 g
  green beans: 150 g
  fresh basil: 30 g
  garlic clove: 1
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Boil the pasta for 10 minutes, adding the halved beans for the last 5. Save a little of the water.
  - Meanwhile, toast the almonds in a dry pan over a medium heat for 4 minutes until fragrant.
  - Pulse them with the garlic, basil and salt to coarse crumbs. Add the oil and two-thirds of the tomatoes and pulse to a rough, rosy sauce.
  - Toss with the drained pasta off the heat, loosening with the saved water, and top with the remaining tomatoes, quartered.
illustration: { layout: pasta, blended: [almonds, fresh basil] }
