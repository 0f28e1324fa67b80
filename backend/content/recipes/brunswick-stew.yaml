title: Brunswick stew
mealType: dinner
cuisine: American
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 500 g
  tinned butter beans (drained): 320 g
  frozen sweetcorn: 250 g
  tinned chopped tomatoes: 800 g
  okra: 150 g
  onion: 1
  reduced-salt chicken stock: 250 ml
  Worcestershire sauce: 1 tbsp
  cider vinegar: 2 tbsp
  smoked paprika: 2 tsp
  cayenne pepper: 0.25 tsp
  rapeseed oil: 2 tbsp
steps:
  - Soften the chopped onion in the oil over a medium heat for 6 minutes and stir in the paprika and cayenne.
  - Add the tomatoes, stock and whole chicken thighs. Cover and simmer for 25 minutes until cooked through, then lift out the meat and shred it.
  - Return it with the beans, sweetcorn and sliced okra. Simmer uncovered for 20 minutes, stirring often, until very thick.
  - Season with the Worcestershire sauce and vinegar.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
