title: Little spinach and feta pies
mealType: snack
cuisine: Greek
prepMinutes: 40
servings: 6
ingredients:
  frozen spinach: 350 g
  egg: 3
  feta: 65 g
  0% Greek yogurt: 100 g
  wholemeal flour: 60 g
  spring onion: 4
  fresh dill: 15 g
  olive oil: 2 tsp
  sesame seeds: 8 g
  ground nutmeg: 0.25 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan) and brush a muffin tin with the oil. Thaw the spinach in a pan and squeeze it dry.
  - Whisk the eggs, yogurt, flour and nutmeg. Stir in the spinach, chopped spring onions and dill and the crumbled feta.
  - Spoon into the tin, sprinkle with the sesame seeds and bake for 22 minutes, until firm and golden. Cool briefly before turning out.
illustration: { layout: muffins, blended: [frozen spinach, egg, wholemeal flour] }
