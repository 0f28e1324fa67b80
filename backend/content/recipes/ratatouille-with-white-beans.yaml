title: Ratatouille with white beans
mealType: dinner
cuisine: French
prepMinutes: 65
servings: 4
ingredients:
  aubergine: 2
  courgette: 2
  red pepper: 2
  tinned cannellini beans (drained): 720 g
  tomato: 5
  onion: 1
  garlic clove: 4
  olive oil: 4 tbsp
  dried thyme: 1 tsp
  fresh basil: 15 g
  red wine vinegar: 2 tsp
  salt: 0.25 tsp
steps:
  - Cut the aubergines, courgettes and peppers into 3 cm pieces. Brown each separately in a wide pan over a medium-high heat, using most of the oil, and set aside.
  - Soften the sliced onion and garlic in the remaining oil for 5 minutes. Add the chopped tomatoes, thyme and salt and cook for 8 minutes until pulpy.
  - Return the vegetables with the beans, cover and simmer gently for 20 minutes until silky but still in pieces.
  - Stir in the vinegar and torn basil and serve warm.
illustration: { layout: stew, blended: [tomato] }
