title: Styrian bean and pumpkin seed salad
mealType: lunch
cuisine: Austrian
prepMinutes: 15
servings: 2
ingredients:
  tinned butter beans (drained): 340 g
  pumpkin seeds: 35 g
  radishes: 120 g
  red onion: 0.5
  mixed salad leaves: 60 g
  fresh chives: 10 g
  cider vinegar: 2 tbsp
  rapeseed oil: 4 tsp
  Dijon mustard: 1 tsp
  salt: 0.125 tsp
steps:
  - Toast the seeds in a dry pan over a medium heat for 3 minutes until they swell and crackle.
  - Pound half of them with the salt, then work in the oil, vinegar and mustard to make a thick green dressing.
  - Toss with the rinsed beans and the thinly sliced onion and radishes. Leave for 5 minutes.
  - Serve on the leaves, scattered with snipped chives and the whole seeds.
illustration: { layout: salad, blended: [] }
