title: Yum woon sen with squid
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  squid: 300 g
  brown rice noodles: 70 g
  mangetout: 150 g
  cherry tomatoes: 150 g
  celery stick: 2
  shallot: 2
  unsalted peanuts: 35 g
  fresh coriander: 15 g
  red chilli: 2
  lime: 2
  fish sauce: 1.5 tsp
  soft brown sugar: 1 tsp
steps:
  - Pound the chillies with the sugar and stir in the lime juice and fish sauce. Finely slice the celery, shallots and mangetout and halve the tomatoes.
  - Boil the noodles for 4 minutes, adding the mangetout for the last minute. Rinse and snip shorter.
  - Cut the squid into rings and drop into fresh boiling water for 60–90 seconds until just opaque. Drain and tip straight into the dressing.
  - Toss with the noodles, vegetables and torn coriander and scatter with the crushed peanuts. Eat while still slightly warm.
illustration: { layout: salad, blended: [] }
