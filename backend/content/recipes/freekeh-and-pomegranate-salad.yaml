title: Freekeh and pomegranate salad
mealType: lunch
cuisine: Middle Eastern
prepMinutes: 35
servings: 2
ingredients:
  freekeh: 100 g
  pomegranate seeds: 90 g
  cucumber: 0.5
  pistachios: 30 g
  spring onion: 3
  fresh mint: 15 g
  fresh parsley: 20 g
  low-fat Greek yogurt: 120 g
  lemon: 1
  ground allspice: 0.5 tsp
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Rinse the freekeh and simmer for 20 minutes until tender with a little chew. Drain.
  - Stir in the oil, lemon juice, allspice and salt while it is hot, then spread out to cool for 10 minutes.
  - Dice the cucumber and chop the spring onions, herbs and pistachios. Fold in with most of the pomegranate seeds.
  - Smear the yogurt around bowls, pile in the salad and add the remaining seeds.
illustration: { layout: grain_bowl, blended: [] }
