title: Fish cutter with pepper slaw
mealType: lunch
cuisine: Barbadian
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  cod fillet: 240 g
  white cabbage: 150 g
  red pepper: 1
  polenta: 20 g
  spring onion: 2
  dried thyme: 1 tsp
  ground allspice: 0.25 tsp
  lime: 1
  light mayonnaise: 1 tbsp
  hot pepper sauce: 1 tsp
  rapeseed oil: 1 tbsp
steps:
  - Finely chop the spring onions and mix with the thyme, allspice and half the lime juice. Slice the cod into thin fillets, rub with the seasoning and press into the polenta.
  - Shred the cabbage and red pepper and toss with the mayonnaise, hot sauce and remaining lime juice.
  - Fry the fish in the oil over a medium-high heat for 3 minutes a side until crisp and flaking.
  - Lightly toast the bread and sandwich with the fish and a layer of slaw. Serve the rest on the side.
illustration: { layout: sandwich, blended: [] }
