title: Mish-mash with rye bread
mealType: lunch
cuisine: Bulgarian
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  red pepper: 2
  tomato: 2
  onion: 0.5
  feta: 30 g
  slice of rye bread: 2
  fresh parsley: 15 g
  paprika: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Dice the peppers and onion and fry in the oil over a medium-high heat for 7 minutes until soft.
  - Add the chopped tomatoes and paprika and cook for 5 minutes until the juices have almost gone.
  - Lower the heat, pour in the lightly beaten eggs and crumble in the feta. Fold for 2–3 minutes until softly set.
  - Stir in the chopped parsley and serve with the toasted rye bread.
illustration: { layout: scramble, blended: [egg] }
