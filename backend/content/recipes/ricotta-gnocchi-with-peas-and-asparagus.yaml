title: Ricotta gnocchi with peas and asparagus
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  ricotta: 180 g
  wholemeal flour: 85 g
  asparagus: 200 g
  frozen peas: 160 g
  lemon: 0.5
  fresh mint: 6 g
  olive oil: 1 tbsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Put a large pan of water on to boil. Mix the drained ricotta with the salt, lemon zest and most of the flour to a soft dough.
  - Roll into finger-thick ropes on the remaining flour and cut into 2 cm pieces.
  - Slice the asparagus and fry in the oil over a medium-high heat for 3 minutes. Add the peas and a splash of water for 2 more.
  - Simmer the gnocchi for 3 minutes until they float and feel firm. Lift into the vegetables and toss with the lemon juice, torn mint and pepper.
illustration: { layout: pasta, blended: [] }
