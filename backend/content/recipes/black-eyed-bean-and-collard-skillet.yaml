title: Black-eyed bean and collard skillet
mealType: breakfast
cuisine: American
prepMinutes: 25
servings: 2
ingredients:
  tinned black-eyed beans (drained): 320 g
  spring greens: 200 g
  red pepper: 1
  onion: 0.5
  garlic clove: 2
  olive oil: 4 tsp
  smoked paprika: 1.5 tsp
  cider vinegar: 2 tsp
  hot pepper sauce: 1 tsp
steps:
  - Dice the onion and red pepper and fry in the oil over a medium heat for 6 minutes.
  - Strip the thick ribs from the greens, roll up the leaves and slice into ribbons. Add with the chopped garlic, paprika and 100 ml water, cover and cook for 7 minutes.
  - Stir in the rinsed beans and cook uncovered for 5 minutes, until hot and almost dry.
  - Season with the vinegar and hot pepper sauce.
illustration: { layout: scramble, blended: [] }
