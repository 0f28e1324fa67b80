title: Muhammara with chicory
mealType: snack
cuisine: Syrian
prepMinutes: 12
servings: 4
ingredients:
  jarred roasted red peppers (drained): 220 g
  walnuts: 70 g
  head of chicory: 2
  wholemeal breadcrumbs: 25 g
  pomegranate molasses: 2 tsp
  garlic clove: 1
  ground cumin: 1 tsp
  chilli flakes: 0.5 tsp
  olive oil: 2 tsp
steps:
  - Toast the walnuts in a dry pan over a medium heat for 4 minutes, until fragrant. Set a few aside.
  - Pat the peppers dry and pulse with the remaining walnuts, the breadcrumbs, molasses, garlic, cumin and chilli to a coarse paste.
  - Spoon into a bowl, drizzle with the oil and crumble over the reserved walnuts. Separate the chicory leaves and use them as scoops.
illustration:
  { layout: dip, blended: [jarred roasted red peppers (drained), walnuts, wholemeal breadcrumbs] }
