title: Artichoke and butter bean salad
mealType: lunch
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  tinned butter beans (drained): 280 g
  tinned artichoke hearts (drained): 160 g
  sun-dried tomatoes in oil (drained): 35 g
  rocket: 50 g
  pumpkin seeds: 15 g
  fresh mint: 10 g
  lemon: 1
  garlic clove: 1
  olive oil: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Rinse and quarter the artichokes and dry them well. Fry in half the oil over a medium-high heat for 4 minutes until the edges crisp.
  - Add the sliced garlic and pumpkin seeds for 1 minute, then the rinsed beans, just to warm them.
  - Tip into a bowl with the lemon juice, pepper and remaining oil.
  - Slice the tomatoes into strips and fold in with the rocket and torn mint.
illustration: { layout: salad, blended: [] }
