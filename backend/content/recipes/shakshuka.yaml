title: Shakshuka
mealType: breakfast
cuisine: Tunisian
prepMinutes: 30
servings: 2
ingredients:
  egg: 4
  tinned chopped tomatoes: 400 g
  red pepper: 2
  onion: 1
  garlic clove: 2
  olive oil: 1 tbsp
  harissa paste: 2 tsp
  ground cumin: 1 tsp
  caraway seeds: 0.5 tsp
  fresh coriander: 10 g
  salt: 0.125 tsp
steps:
  - Slice the onion and peppers and fry in the oil over a medium heat for 8 minutes, until soft.
  - Stir in the crushed garlic, harissa, cumin and caraway for a minute. Add the tomatoes and salt and simmer for 10 minutes, until a spoon leaves a trail.
  - Make wells and crack in the eggs. Cover and cook gently for 5–6 minutes, until the whites are set.
  - Scatter with torn coriander.
illustration: { layout: skillet_eggs, blended: [tinned chopped tomatoes] }
