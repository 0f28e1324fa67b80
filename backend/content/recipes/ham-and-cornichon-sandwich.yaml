title: Ham and cornichon sandwich
mealType: lunch
cuisine: French
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean ham: 60 g
  gherkins: 15 g
  butter: 10 g
  Little Gem lettuce: 1
  radishes: 100 g
  pear: 1
  walnuts: 25 g
  Dijon mustard: 1 tsp
steps:
  - Let the butter soften, beat it with the mustard and spread it thinly to the edges of the bread.
  - Slice the gherkins lengthways. Drape the ham in loose folds over half the bread and add the gherkins and a few lettuce leaves. Close and cut in half.
  - Shred the remaining lettuce, thinly slice the radishes and cored pear, and toss with the broken walnuts to eat alongside.
illustration: { layout: sandwich, blended: [] }
