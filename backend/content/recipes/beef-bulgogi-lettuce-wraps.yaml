title: Beef bulgogi lettuce wraps
mealType: dinner
cuisine: Korean
prepMinutes: 20
servings: 2
ingredients:
  Little Gem lettuce: 2
  lean beef steak: 280 g
  pear: 0.5
  carrot: 1
  spring onion: 4
  garlic clove: 3
  reduced-salt soy sauce: 1 tbsp
  gochujang: 2 tsp
  toasted sesame oil: 1 tbsp
  sesame seeds: 8 g
  bulgur wheat: 60 g
steps:
  - Grate the pear and garlic into the soy sauce and half the sesame oil. Slice the beef very thinly, stir it in and leave for 8 minutes.
  - Meanwhile, boil the bulgur for 10 minutes and drain. Shred the carrot and spring onions and separate the lettuce leaves.
  - Heat the remaining oil in a large pan over a high heat. Sear the beef in batches for 2 minutes each until caramelised, then toss with the sesame seeds.
  - Fill the leaves with bulgur, beef, carrot and spring onions and add a dab of gochujang.
illustration: { layout: lettuce_cups, blended: [] }
