title: Oeufs en cocotte with leeks
mealType: breakfast
cuisine: French
prepMinutes: 30
servings: 2
ingredients:
  egg: 4
  leek: 2
  half-fat crème fraîche: 40 g
  slice of wholemeal bread: 2
  olive oil: 1 tsp
  fresh tarragon: 3 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Slice the leeks thinly and sweat with the oil, salt and a splash of water, covered, for 10 minutes.
  - Stir in the chopped tarragon and divide between ramekins. Crack in the eggs and top with the crème fraîche and pepper.
  - Stand in a tin, pour in boiling water to come halfway up and bake for 12–14 minutes, until the whites are set.
  - Serve with fingers of the toasted bread.
illustration: { layout: skillet_eggs, blended: [half-fat crème fraîche] }
