title: Egg in a hole with spinach
mealType: breakfast
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  egg: 4
  spinach: 160 g
  garlic clove: 1
  olive oil: 2 tsp
  chilli flakes: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Stamp a 6 cm round out of each slice of bread. Brush the slices and rounds with the oil.
  - Fry them in a large non-stick pan over a medium heat for 2 minutes, then turn and crack an egg into each hole. Add the pepper, cover and cook for 4 minutes, until the whites are set.
  - Lift out, then wilt the spinach with the sliced garlic and chilli flakes for 2 minutes.
  - Serve alongside, with the rounds for dipping.
illustration: { layout: toast, blended: [] }
