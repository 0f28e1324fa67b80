title: Black bean burgers with slaw
mealType: lunch
cuisine: American
prepMinutes: 35
servings: 2
ingredients:
  tinned black beans (drained): 280 g
  gluten-free oats: 40 g
  egg: 1
  red cabbage: 200 g
  carrot: 1
  spring onion: 3
  chipotle paste: 2 tsp
  ground cumin: 1 tsp
  lime: 1
  fresh coriander: 10 g
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Rinse the beans, dry well and mash roughly. Mix with the oats, egg, chipotle, cumin and finely chopped spring onions.
  - Shape into patties about 2 cm thick and chill for 15 minutes.
  - Shred the cabbage and grate the carrot. Toss with the lime juice, salt, chopped coriander and a little of the oil.
  - Fry the burgers in the remaining oil over a medium heat for 4–5 minutes a side until crusty and hot through. Serve on the slaw.
illustration: { layout: patties, blended: [tinned black beans (drained), gluten-free oats, egg] }
