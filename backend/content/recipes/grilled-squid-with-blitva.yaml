title: Grilled squid with blitva
mealType: dinner
cuisine: Croatian
prepMinutes: 20
servings: 2
ingredients:
  squid: 340 g
  Swiss chard: 300 g
  new potatoes: 360 g
  garlic clove: 4
  fresh parsley: 15 g
  lemon: 1
  olive oil: 2 tbsp
  black pepper: 0.25 tsp
steps:
  - Dice the potatoes and boil with the chopped chard stalks for 9 minutes. Add the shredded leaves for 3 minutes more, then drain.
  - Warm half the chopped garlic in half the oil, add the vegetables and crush lightly together.
  - Open out the squid, score, dry well and brush with a little oil. Cook on a smoking-hot griddle for 1 minute a side until curled and opaque.
  - Toss with the remaining oil and garlic, the chopped parsley, lemon juice and pepper and serve on the blitva.
illustration: { layout: plate, blended: [] }
