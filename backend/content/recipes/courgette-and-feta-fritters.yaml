title: Courgette and feta fritters
mealType: lunch
cuisine: Greek
prepMinutes: 35
servings: 2
ingredients:
  courgette: 2
  gram flour: 80 g
  feta: 40 g
  egg: 1
  spring onion: 3
  fresh dill: 10 g
  fresh mint: 10 g
  low-fat Greek yogurt: 80 g
  tomato: 2
  lemon: 0.5
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Grate the courgettes, toss with the salt and leave for 10 minutes. Wring very dry in a clean tea towel.
  - Mix with the flour, egg, crumbled feta and chopped spring onions and herbs.
  - Heat the oil in a non-stick pan over a medium heat. Fry flattened spoonfuls, in batches, for 3–4 minutes a side until deep gold and set inside.
  - Stir the lemon juice into the yogurt and serve with the fritters and sliced tomatoes.
illustration: { layout: patties, blended: [courgette, gram flour, egg] }
