title: Mirza ghasemi with eggs
mealType: breakfast
cuisine: Persian
prepMinutes: 50
servings: 2
ingredients:
  aubergine: 2
  egg: 4
  tomato: 2
  garlic clove: 5
  olive oil: 1 tbsp
  ground turmeric: 0.5 tsp
  fresh mint: 4 g
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Prick the aubergines and cook under a very hot grill for 25 minutes, turning, until blackened and collapsed. Scoop out and chop the flesh.
  - Fry the crushed garlic and turmeric in the oil over a medium heat for a minute. Add the aubergine, grated tomatoes, salt and pepper and cook for 12 minutes, until thick.
  - Push aside, scramble the eggs in the space for 2 minutes, then fold everything together.
  - Scatter with mint leaves.
illustration: { layout: scramble, blended: [aubergine, tomato, egg] }
