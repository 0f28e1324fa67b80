title: Chicken pastilla parcels
mealType: lunch
cuisine: Moroccan
prepMinutes: 70
servings: 4
ingredients:
  skinless boneless chicken thighs: 400 g
  wholemeal tortilla: 4
  onion: 2
  egg: 2
  flaked almonds: 50 g
  carrot: 4
  orange: 1
  fresh coriander: 20 g
  ras el hanout: 1 tbsp
  ground cinnamon: 1 tsp
  olive oil: 1 tbsp
steps:
  - Simmer the chicken with the chopped onions, ras el hanout and 200 ml water, covered, for 25 minutes until cooked through. Lift out and shred.
  - Boil the onions almost dry, then stir in the beaten eggs over a low heat until softly set. Add the chicken, chopped coriander and most of the almonds.
  - Heat the oven to 200 °C (180 °C fan). Fold the filling into the tortillas, set seam down and brush with the oil. Top with the remaining almonds and bake for 15 minutes until crisp.
  - Dust with the cinnamon and serve with the grated carrots tossed with the chopped orange.
illustration: { layout: wrap, blended: [] }
