title: Steamed sea bass with ginger
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 280 g
  fresh ginger: 25 g
  spring onion: 4
  red chilli: 0.5
  broccoli: 250 g
  wholewheat noodles: 100 g
  reduced-salt soy sauce: 4 tsp
  Shaoxing wine: 1 tbsp
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
steps:
  - Shred the ginger, spring onions and chilli very finely. Lay the sea bass on a heatproof plate with the wine and half the ginger.
  - Steam, covered, over boiling water for 6–7 minutes until the flesh is opaque and flakes.
  - Meanwhile, cut the broccoli into long florets and boil with the noodles for 4–5 minutes. Drain and toss with the sesame oil.
  - Heap the spring onions, chilli and remaining ginger on the fish. Heat the rapeseed oil until shimmering, pour it carefully over, then add the soy sauce. Serve with the noodles.
illustration: { layout: plate, blended: [] }
