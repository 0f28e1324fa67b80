title: Garbure
mealType: lunch
cuisine: French
prepMinutes: 65
servings: 4
ingredients:
  skinless boneless chicken thighs: 350 g
  tinned haricot beans (drained): 400 g
  Savoy cabbage: 350 g
  turnips: 200 g
  carrot: 2
  leek: 1
  lean back bacon: 80 g
  garlic clove: 4
  olive oil: 2 tbsp
  fresh thyme: 4 g
  bay leaf: 2
  black pepper: 0.5 tsp
steps:
  - Dice the bacon and brown it with the whole chicken thighs in the oil over a medium-high heat for 6 minutes.
  - Add the chunkily cut turnips, carrots and leek, the sliced garlic, thyme, bay and 1.4 litres water. Simmer for 25 minutes, until the chicken is cooked through.
  - Add the shredded cabbage and the beans, crushing some, and simmer for 20 minutes, until thick enough to hold up a spoon.
  - Remove the herbs, pull the chicken into pieces and season with the pepper.
illustration: { layout: soup, blended: [] }
