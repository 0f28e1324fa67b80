title: Tarragon chicken with peas
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  frozen peas: 300 g
  Little Gem lettuce: 2
  shallot: 2
  half-fat crème fraîche: 50 g
  dry white wine: 75 ml
  fresh tarragon: 10 g
  Dijon mustard: 1 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Slice the chicken horizontally into thin escalopes and season with the salt. Fry in the oil over a medium-high heat for 3 minutes a side, then lift out.
  - Soften the sliced shallots in the pan for 2 minutes. Add the wine and boil until nearly gone.
  - Add the peas, quartered lettuces and 100 ml water, lay the chicken on top, cover and simmer for 4 minutes until no pink remains.
  - Stir in the crème fraîche, mustard and chopped tarragon.
illustration: { layout: plate, blended: [half-fat crème fraîche] }
