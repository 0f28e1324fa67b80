title: Griddled asparagus with lemon
mealType: snack
cuisine: Everyday
prepMinutes: 12
servings: 2
ingredients:
  asparagus: 300 g
  olive oil: 1 tbsp
  lemon: 0.5
  chilli flakes: 0.125 tsp
  black pepper: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Heat a griddle pan over a high heat. Snap the woody ends off the asparagus and roll the spears in a third of the oil.
  - Griddle for 5–6 minutes, turning now and then, until striped and just tender.
  - Mix the remaining oil with the grated lemon zest, a squeeze of juice, the chilli, salt and pepper. Spoon over and eat with your fingers.
illustration: { layout: snack_plate, blended: [] }
