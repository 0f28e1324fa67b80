title: Prawn cocktail lettuce cups
mealType: snack
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  Little Gem lettuce: 1
  raw peeled prawns: 150 g
  cucumber: 0.25
  0% Greek yogurt: 50 g
  light mayonnaise: 1 tbsp
  tomato purée: 1 tsp
  lemon: 0.5
  hot pepper sauce: 0.25 tsp
  paprika: 0.25 tsp
steps:
  - Simmer the prawns in water for 2–3 minutes, until pink and opaque throughout. Cool in iced water and pat dry.
  - Mix the yogurt, mayonnaise, tomato purée and pepper sauce, and sharpen with the lemon juice. Fold in the prawns and finely diced cucumber.
  - Separate the lettuce leaves, spoon in the prawn cocktail and dust with the paprika.
illustration: { layout: lettuce_cups, blended: [] }
