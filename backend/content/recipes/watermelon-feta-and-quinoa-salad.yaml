title: Watermelon, feta and quinoa salad
mealType: lunch
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  watermelon: 300 g
  quinoa: 80 g
  feta: 55 g
  cucumber: 0.5
  rocket: 50 g
  pistachios: 25 g
  red onion: 0.5
  fresh mint: 15 g
  lemon: 0.5
  olive oil: 2 tsp
steps:
  - Boil the rinsed quinoa for 12 minutes until tender. Run under cold water and drain thoroughly.
  - Meanwhile, slice the onion finely and leave it in the lemon juice. Cut the watermelon and cucumber into bite-sized chunks, flicking out any black seeds.
  - Toss the quinoa with the onion, its juice, the oil, rocket and torn mint.
  - Add the watermelon and cucumber at the last moment and scatter with the crumbled feta and chopped pistachios.
illustration: { layout: salad, blended: [] }
