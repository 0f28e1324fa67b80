title: Prawn and garlic revuelto
mealType: breakfast
cuisine: Spanish
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  raw peeled prawns: 140 g
  asparagus: 125 g
  garlic clove: 3
  slice of wholemeal bread: 2
  olive oil: 1 tbsp
  fresh parsley: 5 g
  chilli flakes: 0.25 tsp
steps:
  - Slice the asparagus on the diagonal and fry in the oil over a medium heat for 3 minutes.
  - Add the thinly sliced garlic, chilli flakes and prawns and cook for 3 minutes, until the prawns are pink throughout.
  - Turn the heat low and crack the eggs straight into the pan. Stir for 2 minutes, until softly set in streaks of white and yellow.
  - Scatter with chopped parsley and serve with the toasted bread.
illustration: { layout: scramble, blended: [egg] }
