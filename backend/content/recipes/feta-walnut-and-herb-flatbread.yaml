title: Feta, walnut and herb flatbread
mealType: breakfast
cuisine: Persian
prepMinutes: 10
servings: 2
ingredients:
  wholemeal chapati: 2
  feta: 45 g
  quark: 80 g
  walnuts: 30 g
  cucumber: 0.5
  radishes: 60 g
  fresh mint: 8 g
  fresh basil: 8 g
  fresh tarragon: 3 g
steps:
  - Soak the walnuts in hot water for 5 minutes to soften their bitterness, then drain and break up.
  - Mash the feta with the quark. Cut the cucumber into thin sticks, slice the radishes and pick the herb leaves.
  - Warm the chapatis in a dry pan over a medium heat for 20 seconds a side.
  - Spread with the cheese, pile on the walnuts, vegetables and herbs and roll up tightly.
illustration: { layout: wrap, blended: [feta, quark] }
