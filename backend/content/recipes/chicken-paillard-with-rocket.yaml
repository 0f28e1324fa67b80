title: Chicken paillard with rocket
mealType: lunch
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  skinless chicken breast: 280 g
  rocket: 70 g
  tinned artichoke hearts (drained): 160 g
  cherry tomatoes: 200 g
  fennel bulb: 0.5
  Parmesan: 15 g
  lemon: 1
  garlic clove: 1
  fresh rosemary: 2 g
  olive oil: 5 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the chicken almost in half, open it out and beat between sheets of baking paper until 1 cm thick.
  - Rub with half the oil, the grated garlic, finely chopped rosemary, pepper and lemon zest.
  - Griddle over a high heat for 3 minutes a side until cooked through, charring the halved artichokes alongside.
  - Toss the rocket, halved tomatoes, shaved fennel and artichokes with the lemon juice and remaining oil. Heap on the chicken and shave over the Parmesan.
illustration: { layout: plate, blended: [] }
