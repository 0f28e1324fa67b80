title: Mung bean pancakes with radish salad
mealType: lunch
cuisine: Korean
prepMinutes: 210
servings: 2
ingredients:
  dried moong dal: 140 g
  beansprouts: 120 g
  spring onion: 4
  garlic clove: 2
  mooli: 220 g
  gochugaru: 2 tsp
  rice vinegar: 4 tsp
  toasted sesame oil: 1 tsp
  rapeseed oil: 5 tsp
  salt: 0.375 tsp
steps:
  - Soak the dal in cold water for 3 hours. Drain and blend with the garlic, most of the salt and 120 ml water to a slightly grainy batter.
  - Shred the mooli and toss with the gochugaru, vinegar, sesame oil and remaining salt.
  - Chop the beansprouts and spring onions and stir into the batter.
  - Fry ladlefuls, 1 cm thick, in the rapeseed oil over a medium heat for 4–5 minutes a side until crisp and cooked through. Serve hot with the salad.
illustration: { layout: pancakes, blended: [dried moong dal] }
