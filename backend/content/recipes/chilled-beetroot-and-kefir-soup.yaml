title: Chilled beetroot and kefir soup
mealType: lunch
cuisine: Lithuanian
prepMinutes: 20
servings: 2
ingredients:
  cooked beetroot: 280 g
  kefir: 450 ml
  cucumber: 0.5
  egg: 2
  new potatoes: 220 g
  radishes: 100 g
  spring onion: 3
  fresh dill: 15 g
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Quarter the potatoes and boil for 12 minutes, until tender, adding the eggs for the last 9. Cool the eggs in cold water, peel and halve.
  - Meanwhile, coarsely grate the beetroot, dice the cucumber and radishes and slice the spring onions.
  - Stir them into the fridge-cold kefir with the lemon juice, salt, most of the chopped dill and 100 ml iced water.
  - Top with the eggs. Toss the hot potatoes with the remaining dill and serve on the side.
illustration: { layout: soup, blended: [kefir, cooked beetroot] }
