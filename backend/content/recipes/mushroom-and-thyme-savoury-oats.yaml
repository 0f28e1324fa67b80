title: Mushroom and thyme savoury oats
mealType: breakfast
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  porridge oats: 80 g
  chestnut mushrooms: 250 g
  spinach: 80 g
  light soft cheese: 40 g
  pumpkin seeds: 20 g
  garlic clove: 1
  fresh thyme: 3 g
  olive oil: 2 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Simmer the oats with the salt and 450 ml water for 6 minutes, stirring now and then.
  - Meanwhile, slice the mushrooms and fry in the oil over a high heat for 5 minutes, until well browned. Add the crushed garlic and thyme leaves for the last minute.
  - Beat the soft cheese and pepper into the oats, then fold in the spinach to wilt.
  - Spoon into bowls and pile on the mushrooms and pumpkin seeds.
illustration: { layout: porridge, blended: [porridge oats, light soft cheese] }
