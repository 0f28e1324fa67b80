title: Chawanmushi
mealType: snack
cuisine: Japanese
prepMinutes: 30
servings: 2
ingredients:
  egg: 2
  dashi: 150 ml
  raw peeled prawns: 50 g
  shiitake mushrooms: 30 g
  spring onion: 1
  mirin: 1 tsp
  reduced-salt soy sauce: 0.25 tsp
steps:
  - Stir the eggs with the cold dashi, mirin, soy sauce and 100 ml water, without making froth, then strain.
  - Halve the prawns and thinly slice the mushrooms. Divide between heatproof cups, pour in the egg and cover with foil.
  - Steam over barely simmering water for 15–18 minutes, until softly set and the juices run clear when pierced.
  - Top with the finely sliced spring onion and eat warm.
illustration: { layout: yogurt_bowl, blended: [egg, dashi] }
