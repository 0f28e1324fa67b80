title: Thai beef salad
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 260 g
  cucumber: 0.7
  cherry tomatoes: 200 g
  mangetout: 160 g
  shallot: 2
  unsalted peanuts: 30 g
  fresh mint: 15 g
  fresh coriander: 15 g
  red chilli: 1
  lime: 2
  fish sauce: 2 tsp
  soft brown sugar: 1 tsp
  rapeseed oil: 1 tsp
steps:
  - Oil the steak and griddle over a high heat for 2–3 minutes a side. Rest for 5 minutes.
  - Pound the chilli with the sugar, then stir in the lime juice and fish sauce.
  - Halve the tomatoes and thinly slice the cucumber, mangetout and shallots.
  - Carve the beef across the grain and toss with its juices, the dressing, vegetables and whole herb leaves. Finish with the crushed peanuts.
illustration: { layout: salad, blended: [] }
