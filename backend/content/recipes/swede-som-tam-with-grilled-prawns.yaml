title: Swede som tam with grilled prawns
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 260 g
  swede: 260 g
  carrot: 2
  green beans: 100 g
  cherry tomatoes: 140 g
  unsalted peanuts: 40 g
  garlic clove: 1
  red chilli: 1
  lime: 2
  fish sauce: 1.5 tsp
  soft brown sugar: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Peel the swede and carrots and shred into long, fine strands. Soak in cold water for 5 minutes, then dry.
  - Pound the garlic, chilli and sugar in a sturdy bowl. Add the beans, in short lengths, and the halved tomatoes and bruise with a rolling pin.
  - Add the strands, lime juice and fish sauce and pound lightly, turning, until juicy.
  - Oil the prawns and griddle over a high heat for 2 minutes a side until opaque. Serve on top with the crushed peanuts.
illustration: { layout: salad, blended: [] }
