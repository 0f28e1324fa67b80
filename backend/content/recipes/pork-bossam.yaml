title: Pork bossam
mealType: dinner
cuisine: Korean
prepMinutes: 45
servings: 2
ingredients:
  Chinese leaf: 300 g
  pork fillet: 320 g
  mooli: 250 g
  onion: 0.5
  garlic clove: 4
  fresh ginger: 20 g
  miso paste: 2 tsp
  gochujang: 2 tsp
  gochugaru: 2 tsp
  rice vinegar: 1 tbsp
  toasted sesame oil: 1 tbsp
  pearl barley: 70 g
steps:
  - Boil the barley for 35 minutes and drain. Meanwhile, slice the onion, ginger and most of the garlic and simmer in 750 ml water for 10 minutes.
  - Add the pork and poach gently for 20 minutes until cooked through. Lift out to rest, then dip the separated Chinese leaves in the broth for 30 seconds.
  - Cut the mooli into matchsticks and toss with the gochugaru and vinegar. Mix the miso, gochujang and sesame oil with the remaining garlic, grated.
  - Slice the pork thinly and wrap in the leaves with barley, mooli and a smear of the paste.
illustration: { layout: lettuce_cups, blended: [] }
