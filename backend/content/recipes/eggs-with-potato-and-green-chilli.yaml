title: Eggs with potato and green chilli
mealType: breakfast
cuisine: Afghan
prepMinutes: 30
servings: 2
ingredients:
  egg: 4
  potatoes: 250 g
  tomato: 3
  green chilli: 2
  onion: 0.5
  rapeseed oil: 1 tbsp
  ground coriander: 1 tsp
  fresh coriander: 10 g
  salt: 0.25 tsp
steps:
  - Cut the unpeeled potatoes into 1 cm cubes. Fry in the oil over a medium heat for 10 minutes, turning, until golden and nearly tender.
  - Add the chopped onion for 3 minutes, then the sliced tomatoes, slit chillies, ground coriander and salt. Cover and cook for 6 minutes.
  - Crack the eggs on top, cover again and cook gently for 5 minutes, until the whites are set.
  - Scatter with the fresh coriander.
illustration: { layout: skillet_eggs, blended: [tomato] }
