title: Poached eggs on garlic yogurt
mealType: breakfast
cuisine: Turkish
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  0% Greek yogurt: 250 g
  slice of wholemeal bread: 2
  garlic clove: 1
  olive oil: 1 tbsp
  paprika: 0.5 tsp
  chilli flakes: 0.5 tsp
  fresh dill: 5 g
  salt: 0.125 tsp
steps:
  - Beat the yogurt with the grated garlic and salt. Spread into warm bowls to take off the chill.
  - Heat the oil gently with the paprika and chilli flakes for a minute, until brick red.
  - Poach the eggs in barely simmering water for 3 minutes, until the whites are set, and drain well.
  - Nestle them into the yogurt, spoon over the oil and scatter with dill. Serve with the toasted bread.
illustration: { layout: yogurt_bowl, blended: [0% Greek yogurt] }
