title: Seven-vegetable couscous
mealType: dinner
cuisine: Moroccan
prepMinutes: 50
servings: 4
ingredients:
  wholewheat couscous: 170 g
  tinned chickpeas (drained): 320 g
  carrot: 3
  turnips: 200 g
  pumpkin: 300 g
  courgette: 1
  white cabbage: 200 g
  tomato: 2
  onion: 1
  ras el hanout: 1 tbsp
  harissa paste: 2 tsp
  olive oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Soften the sliced onion in two-thirds of the oil in a deep pan over a medium heat. Add the ras el hanout, chopped tomatoes, salt and 800 ml water.
  - Add the halved carrots, quartered turnips and wedges of cabbage and simmer for 15 minutes. Add the pumpkin and courgette in large pieces, with the chickpeas, for 15 more.
  - Rub the remaining oil through the couscous, just cover with hot broth and leave for 5 minutes. Fluff and mound on a platter.
  - Arrange the vegetables on top. Stir the harissa into the remaining broth for pouring over.
illustration: { layout: grain_bowl, blended: [] }
