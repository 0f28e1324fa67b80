title: Haddock meunière with spinach
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  haddock fillet: 280 g
  spinach: 300 g
  new potatoes: 320 g
  wholemeal flour: 20 g
  butter: 15 g
  olive oil: 1 tbsp
  lemon: 1
  fresh parsley: 10 g
  black pepper: 0.25 tsp
steps:
  - Quarter the potatoes and boil for 12 minutes. Meanwhile, wilt the spinach in a covered pan over a medium heat and press out the water.
  - Dry the haddock and dust with the flour and pepper. Fry in the oil over a medium-high heat for 3 minutes a side until golden and flaking, then move to warm plates.
  - Wipe the pan, add the butter and let it foam until light brown. Take off the heat and add the lemon juice and chopped parsley.
  - Pour over the fish and serve with the spinach and potatoes.
illustration: { layout: plate, blended: [] }
