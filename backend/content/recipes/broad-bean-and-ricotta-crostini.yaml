title: Broad bean and ricotta crostini
mealType: lunch
cuisine: Italian
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  frozen broad beans: 280 g
  ricotta: 90 g
  radishes: 60 g
  fresh mint: 10 g
  lemon: 0.5
  garlic clove: 1
  olive oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Boil the broad beans for 4 minutes, cool under the tap and slip the larger ones from their skins.
  - Pound them to a rough paste with the mint, lemon juice, salt and half the oil.
  - Griddle the bread over a high heat for 1–2 minutes a side, rub with the cut garlic and halve.
  - Spread with ricotta, heap on the beans and finish with sliced radishes, the pepper and remaining oil.
illustration: { layout: toast, blended: [frozen broad beans, ricotta] }
