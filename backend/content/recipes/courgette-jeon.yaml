title: Courgette jeon
mealType: snack
cuisine: Korean
prepMinutes: 18
servings: 2
ingredients:
  courgette: 1
  egg: 1
  wholemeal flour: 20 g
  rapeseed oil: 2 tsp
  reduced-salt soy sauce: 2 tsp
  rice vinegar: 2 tsp
  gochugaru: 0.25 tsp
steps:
  - Slice the courgette into 5 mm rounds. Dust with the flour, shaking off the excess, then dip in the beaten egg.
  - Heat the oil in a wide frying pan over a medium heat. Fry in batches for 2–3 minutes a side, until pale gold and just tender.
  - Stir the soy sauce, vinegar and gochugaru with a spoonful of water and serve for dipping.
illustration: { layout: patties, blended: [courgette, egg] }
