title: Tomato broth with bread and egg
mealType: breakfast
cuisine: Portuguese
prepMinutes: 30
servings: 2
ingredients:
  tomato: 5
  egg: 2
  slice of wholemeal bread: 2
  onion: 1
  green pepper: 0.5
  garlic clove: 2
  olive oil: 1 tbsp
  bay leaf: 1
  dried oregano: 1 tsp
  salt: 0.125 tsp
steps:
  - Slice the onion, pepper and garlic and soften in the oil with the bay leaf over a medium heat for 7 minutes.
  - Add the chopped tomatoes, oregano, salt and 400 ml water. Simmer for 15 minutes, crushing the tomatoes, then discard the bay.
  - Crack the eggs into the barely bubbling broth and poach for 4 minutes, until the whites are set.
  - Toast the bread, lay it in bowls and ladle the broth and eggs over.
illustration: { layout: soup, blended: [tomato] }
