title: Piperade with eggs
mealType: breakfast
cuisine: French
prepMinutes: 35
servings: 2
ingredients:
  egg: 4
  red pepper: 1
  green pepper: 2
  tomato: 3
  onion: 1
  garlic clove: 2
  olive oil: 1 tbsp
  paprika: 1 tsp
  bay leaf: 1
  salt: 0.25 tsp
steps:
  - Cut the peppers and onion into thin strips. Cook gently in the oil with the bay leaf and salt for 12 minutes, until soft but not brown.
  - Add the sliced garlic, chopped tomatoes and most of the paprika. Simmer for 10 minutes, until jammy, then discard the bay.
  - Make hollows and crack in the eggs. Cover and cook over a low heat for 5 minutes, until the whites are set.
  - Dust with the remaining paprika.
illustration: { layout: skillet_eggs, blended: [tomato] }
