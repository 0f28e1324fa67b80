title: Cabbage and egg street toast
mealType: breakfast
cuisine: Korean
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  egg: 3
  white cabbage: 150 g
  carrot: 1
  spring onion: 2
  rapeseed oil: 2 tsp
  gochujang: 1 tsp
  tomato purée: 2 tsp
  rice vinegar: 1 tsp
steps:
  - Shred the cabbage, carrot and spring onions very finely. Scrunch to soften, then mix with the eggs.
  - Heat the oil in a large pan over a medium heat. Add the mixture in bread-sized squares, one per person, and fry for 3 minutes a side, until golden and set.
  - Toast the bread. Mix the gochujang, tomato purée and vinegar and spread it over.
  - Sandwich the omelettes inside and cut in half.
illustration: { layout: sandwich, blended: [egg] }
