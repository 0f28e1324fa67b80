title: Ají de gallina
mealType: dinner
cuisine: Peruvian
prepMinutes: 50
servings: 2
ingredients:
  skinless chicken breast: 240 g
  new potatoes: 220 g
  green beans: 200 g
  onion: 1
  red pepper: 0.5
  red chilli: 1
  garlic clove: 2
  slice of wholemeal bread: 1
  semi-skimmed milk: 120 ml
  walnuts: 20 g
  ground turmeric: 1 tsp
  black olives: 15 g
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Poach the chicken in barely simmering water for 15 minutes until cooked through, then shred, keeping the broth. Soak the bread in the milk.
  - Meanwhile, boil the potatoes for 18 minutes, adding the beans for the last 5.
  - Chop the onion, pepper, chilli and garlic and soften in the oil with the turmeric over a medium heat for 8 minutes. Blend with the soaked bread, walnuts, salt and 150 ml broth.
  - Simmer the sauce for 4 minutes, stirring, then add the chicken. Spoon over the sliced potatoes, dot with the olives and serve with the beans.
illustration: { layout: stew, blended: [slice of wholemeal bread, semi-skimmed milk, walnuts] }
