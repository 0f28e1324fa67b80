title: Sea bass with pea purée and rocket
mealType: lunch
cuisine: Everyday
prepMinutes: 18
servings: 2
ingredients:
  sea bass fillet: 260 g
  frozen peas: 340 g
  rocket: 50 g
  shallot: 1
  fresh mint: 5 g
  half-fat crème fraîche: 25 g
  capers: 2 tsp
  lemon: 0.5
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Soften the chopped shallot in a little of the oil over a medium heat for 3 minutes. Add the peas and 80 ml water, simmer for 3 minutes, then blend with the mint and crème fraîche.
  - Score and dry the fish skin and season with the salt. Fry skin side down in the remaining oil over a medium-high heat for 3 minutes, then turn for 1 minute until opaque.
  - Set the fish on the purée with the rocket. Swirl the capers and lemon juice in the pan and spoon over.
illustration: { layout: plate, blended: [frozen peas] }
