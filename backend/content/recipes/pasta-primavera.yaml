title: Pasta primavera
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  wholewheat penne: 120 g
  asparagus: 150 g
  courgette: 1
  frozen peas: 120 g
  cherry tomatoes: 120 g
  light soft cheese: 60 g
  garlic clove: 2
  lemon: 0.5
  fresh basil: 15 g
  olive oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Boil the penne for 10 minutes, adding the sliced asparagus and the peas for the last 3. Drain, saving a cup of the water.
  - Meanwhile, cut the courgette into batons and fry in the oil over a medium-high heat for 4 minutes. Add the chopped garlic and halved tomatoes for 2 more.
  - Melt in the cheese with the lemon zest, salt, pepper and enough of the water to make a light sauce.
  - Toss with the pasta, lemon juice and torn basil.
illustration: { layout: pasta, blended: [] }
