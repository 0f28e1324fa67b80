title: Vignarola
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  frozen broad beans: 300 g
  frozen peas: 220 g
  tinned artichoke hearts (drained): 180 g
  romaine lettuce: 120 g
  spring onion: 5
  dry white wine: 50 ml
  fresh mint: 10 g
  lemon: 0.5
  olive oil: 2 tbsp
  black pepper: 0.25 tsp
steps:
  - Slice the spring onions and quarter the rinsed artichokes. Fry in two-thirds of the oil over a medium heat for 4 minutes until lightly coloured.
  - Add the wine and let it bubble away, then add the broad beans and 150 ml water. Cover and simmer for 5 minutes.
  - Stir in the peas and shredded lettuce and cook for 4 minutes more until soft and juicy.
  - Add the torn mint, lemon zest and pepper and drizzle with the remaining oil.
illustration: { layout: stew, blended: [] }
