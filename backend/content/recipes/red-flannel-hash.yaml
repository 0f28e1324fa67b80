title: Red flannel hash
mealType: breakfast
cuisine: American
prepMinutes: 35
servings: 2
ingredients:
  cooked beetroot: 200 g
  new potatoes: 220 g
  tinned kidney beans (drained): 160 g
  onion: 0.5
  rapeseed oil: 4 tsp
  dried thyme: 0.5 tsp
  cider vinegar: 2 tsp
  fresh parsley: 10 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Dice the potatoes, boil for 7 minutes and drain. Dice the beetroot and onion to match.
  - Fry the potatoes and onion in the oil over a medium-high heat for 8 minutes, until golden.
  - Add the beetroot, rinsed beans, thyme, salt and pepper. Press flat and leave for 4 minutes to form a crust, then turn in sections and repeat.
  - Sprinkle with the vinegar and chopped parsley.
illustration: { layout: scramble, blended: [] }
