title: Turkey mole
mealType: dinner
cuisine: Mexican
prepMinutes: 50
servings: 2
ingredients:
  turkey breast: 280 g
  tinned chopped tomatoes: 200 g
  onion: 1
  almonds: 20 g
  prunes: 20 g
  sesame seeds: 10 g
  garlic clove: 2
  chipotle paste: 2 tsp
  paprika: 1 tbsp
  ground cinnamon: 0.5 tsp
  cocoa powder: 1 tbsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  corn tortilla: 4
steps:
  - Cut the turkey into thick slices, brown in half the oil over a high heat for 4 minutes and lift out.
  - Fry the chopped onion, garlic and almonds in the remaining oil over a medium heat for 8 minutes. Add the paprika, cinnamon and half the sesame for 1 minute.
  - Add the tomatoes, prunes, chipotle, cocoa, salt and 250 ml water. Simmer for 15 minutes and blend until very smooth.
  - Return the turkey and simmer gently in the sauce for 10 minutes until cooked through. Sprinkle with the remaining sesame and serve with the warmed tortillas.
illustration: { layout: stew, blended: [tinned chopped tomatoes, almonds, cocoa powder] }
