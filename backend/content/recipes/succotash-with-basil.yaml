title: Succotash with basil
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  tinned butter beans (drained): 280 g
  frozen sweetcorn: 200 g
  red pepper: 1
  courgette: 1
  cherry tomatoes: 150 g
  onion: 0.5
  garlic clove: 2
  fresh basil: 15 g
  olive oil: 5 tsp
  cider vinegar: 2 tsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Dice the onion, pepper and courgette. Fry in the oil over a medium-high heat for 5 minutes until starting to colour.
  - Add the sweetcorn, chopped garlic and paprika and cook for 4 minutes until the kernels catch a little.
  - Stir in the rinsed beans, halved tomatoes, salt and a splash of water. Heat for 3 minutes until the tomatoes slump.
  - Sharpen with the vinegar and tear in the basil.
illustration: { layout: stir_fry, blended: [] }
