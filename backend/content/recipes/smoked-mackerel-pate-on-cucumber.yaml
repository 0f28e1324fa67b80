title: Smoked mackerel pâté on cucumber
mealType: snack
cuisine: British
prepMinutes: 10
servings: 4
ingredients:
  smoked mackerel: 115 g
  quark: 100 g
  cucumber: 1
  horseradish sauce: 2 tsp
  lemon: 0.5
  fresh chives: 5 g
  black pepper: 0.25 tsp
steps:
  - Peel the skin from the mackerel and flake the flesh into a bowl, feeling for bones.
  - Mash with the quark, horseradish, lemon juice and pepper until spreadable but still a little rough.
  - Cut the cucumber into 1 cm slices and pat dry. Heap the pâté on top and snip over the chives.
illustration: { layout: dip, blended: [smoked mackerel, quark] }
