title: Istanbul mackerel sandwich
mealType: lunch
cuisine: Turkish
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  mackerel fillet: 200 g
  red onion: 0.5
  Little Gem lettuce: 1
  tomato: 2
  fresh parsley: 15 g
  lemon: 1
  sumac: 1 tsp
  chilli flakes: 0.5 tsp
  olive oil: 1 tsp
  salt: 0.125 tsp
steps:
  - Thinly slice the onion and toss with the sumac, parsley leaves and half the lemon juice.
  - Remove any bones from the mackerel and rub with the oil, salt and chilli. Fry skin side down over a medium-high heat for 3 minutes, then turn for 1–2 minutes until opaque.
  - Lift out and press the bread into the hot pan for 1 minute.
  - Sandwich the fish with the lettuce, sliced tomatoes and onion, squeezing over the remaining lemon.
illustration: { layout: sandwich, blended: [] }
